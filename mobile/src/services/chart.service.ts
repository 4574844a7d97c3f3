import { chartLoaded, extendChart, useChart } from '../store/chart.store';
import { api } from './api';
import { coalesce } from './coalesce';

/** Never rejects: without an answer, the stored chart stands. */
export const refreshChart = coalesce(async () => {
  await chartLoaded;
  const update = await api.getChart({ query: { since: useChart.getState().version } }).catch(() => undefined);
  if (update?.waterways) await extendChart({ version: update.version, waterways: update.waterways });
});
