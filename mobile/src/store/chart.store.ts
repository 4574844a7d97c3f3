import { waterwaysSchema } from '@delta/shared/routes/chart.routes';
import { BUNDLED_WATERWAYS, type Waterway } from '@delta/shared/rules/rivers';
import * as z from 'zod';
import { create } from 'zustand';
import { bulkRows, deviceKey } from './rows';

const KEY = deviceKey('chart');
const importedSchema = z.object({ version: z.string(), waterways: waterwaysSchema });
type Imported = z.infer<typeof importedSchema>;

/** The chart that ships in the app, with the waterways that the operator imported. */
export const useChart = create<{ version?: string; waterways: readonly Waterway[] }>(() => ({
  waterways: BUNDLED_WATERWAYS,
}));

export const useWaterways = (): readonly Waterway[] => useChart((chart) => chart.waterways);

export const chartLoaded: Promise<void> = bulkRows.read(KEY, importedSchema).then((stored) => stored && show(stored));

export async function extendChart(imported: Imported): Promise<void> {
  show(imported);
  await bulkRows.write(KEY, imported).catch(() => {});
}

function show({ version, waterways }: Imported): void {
  useChart.setState({
    version,
    waterways: waterways.length ? [...BUNDLED_WATERWAYS, ...waterways] : BUNDLED_WATERWAYS,
  });
}
