import * as z from 'zod';

export type Position = [lng: number, lat: number];

export interface OsmFeature {
  /** Such as `way/123`. */
  id: string;
  tags: Record<string, string | undefined>;
  /** A point is a line of one position. */
  lines: Position[][];
  isLine: boolean;
}

const tagsSchema = z.record(z.string(), z.unknown()).nullish();
const vertex = z.object({ lat: z.number(), lon: z.number() });
// Overpass writes null for the vertices outside a query's bounding box.
const vertices = z.array(vertex.nullable()).optional();

const elementSchema = z.object({
  type: z.string(),
  id: z.number(),
  tags: tagsSchema,
  ...vertex.partial().shape,
  center: vertex.optional(),
  geometry: vertices,
  nodes: z.array(z.number()).optional(),
  members: z
    .array(z.object({ type: z.string(), ref: z.number(), geometry: vertices, ...vertex.partial().shape }))
    .optional(),
});
type Element = z.infer<typeof elementSchema>;

const geoJsonFeature = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: tagsSchema,
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
});

const fileSchema = z.union([
  z.object({ elements: z.array(elementSchema), remark: z.string().optional() }),
  z.object({ features: z.array(geoJsonFeature) }),
]);

/** Overpass JSON and overpass-turbo's GeoJSON, in one shape. */
export function osmFeatures(json: unknown): OsmFeature[] {
  const file = fileSchema.safeParse(json).data;
  if (!file) throw new Error('it is neither Overpass JSON nor a GeoJSON feature collection');
  if ('features' in file) return file.features.map(fromGeoJson);
  if (file.remark?.includes('error')) throw new Error(`Overpass did not finish the query (${file.remark})`);
  return fromOverpass(file.elements);
}

function fromGeoJson({ id, properties, geometry }: z.infer<typeof geoJsonFeature>): OsmFeature {
  return {
    id: String(properties?.['@id'] ?? id ?? ''),
    tags: textTags(properties),
    lines: linesIn(geometry?.coordinates),
    isLine: geometry?.type.endsWith('LineString') ?? false,
  };
}

function linesIn(coordinates: unknown, depth = 0): Position[][] {
  if (!Array.isArray(coordinates) || depth > 3) return [];
  if (isPosition(coordinates)) return [[coordinates]];
  return coordinates.every(isPosition) ? [coordinates] : coordinates.flatMap((part) => linesIn(part, depth + 1));
}

function isPosition(value: unknown): value is Position {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

function fromOverpass(elements: Element[]): OsmFeature[] {
  const idOf = ({ type, id }: Element): string => `${type}/${id}`;
  const byId = new Map(elements.map((element) => [idOf(element), element]));
  const lineOf = (part: Pick<Element, 'lat' | 'lon' | 'geometry' | 'nodes'> | undefined): Position[] =>
    (part?.geometry ?? part?.nodes?.map((ref) => byId.get(`node/${ref}`)) ?? [part]).flatMap((point): Position[] =>
      point?.lat === undefined || point.lon === undefined ? [] : [[point.lon, point.lat]],
    );

  // An element with no tags is only there to give a way or a relation its shape.
  return elements
    .filter((element) => element.tags)
    .map((element) => {
      const parts = element.members?.map((member) => ({ ...byId.get(`${member.type}/${member.ref}`), ...member }));
      const lines = (parts ?? [element]).map(lineOf).filter((line) => line.length);
      return {
        id: idOf(element),
        tags: textTags(element.tags),
        lines: lines.length ? lines : [lineOf(element.center)],
        isLine: lines.some((line) => line.length > 1),
      };
    });
}

function textTags(tags: z.infer<typeof tagsSchema>): OsmFeature['tags'] {
  return Object.fromEntries(
    Object.entries(tags ?? {}).flatMap(([key, value]) => (typeof value === 'string' ? [[key, value.trim()]] : [])),
  );
}
