import type { ChartUpdate } from '@delta/shared/routes/chart.routes';
import { WaterwayModel } from '../models/waterway.model';

export async function chartSince(since: string | undefined): Promise<ChartUpdate> {
  const latest = await WaterwayModel.findOne({}, 'importedAt').sort({ importedAt: -1 }).lean();
  const version = `${latest?.importedAt ?? 0}.${await WaterwayModel.estimatedDocumentCount()}`;
  if (version === since) return { version, waterways: null };
  const records = await WaterwayModel.find().lean();
  return {
    version,
    waterways: records.flatMap(({ name, lines }) => lines.map((line) => ({ name, line, coarse: false }))),
  };
}
