import type { Point } from './geo';

const LONGEST_TEXT = 4000;

const NUMBER = String.raw`\d{1,2}(?:[.,]\d+)?`;
// Whole degrees are 100 km apart, so an angle needs decimals or minutes. That also keeps "-34,58" from being a pair.
const ANGLE = String.raw`(?:\d{1,3}[.,]\d+°?|\d{1,3}(?:° ?| )${NUMBER}(?:(?:' ?| )${NUMBER}"?|')?)`;
const GAP = '[ ,;/]+';
const SIGNED_PAIR = new RegExp(`^(?<signA>[-+]?) ?(?<a>${ANGLE})${GAP}(?<signB>[-+]?) ?(?<b>${ANGLE})$`);
const LETTERED_PAIRS = [
  new RegExp(`^-?(?<a>${ANGLE}) ?(?<signA>[NSEWO])(?:${GAP})?-?(?<b>${ANGLE}) ?(?<signB>[NSEWO])$`),
  new RegExp(`^(?<signA>[NSEWO]) ?(?<a>${ANGLE})(?:${GAP})?(?<signB>[NSEWO]) ?(?<b>${ANGLE})$`),
];

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** A link's marker comes before the centre of its view. */
const LINK_PAIRS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DEGREES},[ +]?${DEGREES}`,
  `/(?:place|search)/${DEGREES},[ +]?${DEGREES}`,
  `(?:[?&]ll=|@|geo:(?!0,0))${DEGREES},${DEGREES}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Reads decimal degrees, degrees and minutes (and seconds), or a maps link. Null when it holds no position. */
export function parseCoordinates(text: string): Point | null {
  if (text.length > LONGEST_TEXT) return null;
  const point = /https?:\/\/|geo:/i.test(text) ? fromLink(text) : fromAngles(plainMarks(text));
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

/** To about a metre, in the form that every maps app reads. */
export function decimalDegrees({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function fromLink(text: string): Point | null {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%3A/gi, ':');
  const match = LINK_PAIRS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function plainMarks(text: string): string {
  return text
    .toUpperCase()
    .replace(/\b(?:LAT(?:ITUDE?)?|LONG?(?:ITUDE?)?|LNG)\b\.?:?|[()[\]]/g, ' ')
    .replace(/\b(?:SUR|SOUTH|NORTE|NORTH|OESTE|WEST|ESTE|EAST)\b/g, (word) => word.charAt(0))
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[°'"])/g, '')
    .trim();
}

function fromAngles(text: string): Point | null {
  const lettered = LETTERED_PAIRS.map((pattern) => pattern.exec(text)).find(Boolean);
  const groups = (lettered ?? SIGNED_PAIR.exec(text))?.groups;
  if (!groups) return null;
  const { a = '', b = '', signA = '', signB = '' } = groups;
  const [first, second] = [degreesOf(a, signA), degreesOf(b, signB)];
  if (!lettered) return { lat: first, lng: second };
  const startsWithLatitude = /[NS]/.test(signA);
  if (startsWithLatitude === /[NS]/.test(signB)) return null;
  return startsWithLatitude ? { lat: first, lng: second } : { lat: second, lng: first };
}

function degreesOf(angle: string, sign: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (angle.replace(/,/g, '.').match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60 || (seconds > 0 && !Number.isInteger(minutes))) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[-SWO]/.test(sign) ? -1 : 1);
}
