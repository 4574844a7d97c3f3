import type { Point } from '@delta/shared/rules/geo';
import { riverOf } from '@delta/shared/rules/rivers';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useWaterways } from '../../store/chart.store';

/** "Near Río Sarmiento" or "About 600 m from Río Sarmiento". Null where the chart names no river. */
export function useRiverPhrase(point: Point | null): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const waterways = useWaterways();
  const river = point && riverOf(point, waterways);
  if (!river) return null;
  const distance = format.distance(Math.round(river.metres / 100) / 10);
  return t(`places.river.${river.closeness}`, { name: river.name, distance });
}
