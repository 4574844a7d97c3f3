import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { TripEditor } from '../../services/tripEditor';
import { DeltaMap } from '../map/DeltaMap';

/** The numbered stages. It follows their positions only, so typing never redraws it. */
export function TripMap({ editor }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation();
  const points = useStore(editor.plan, (plan) => plan.points);
  const pins = useMemo(
    () =>
      points.map((point, index) => ({
        ...point,
        id: `stop-${index}`,
        number: index + 1,
        label: t('tripRoute.stop', { number: index + 1 }),
      })),
    [points, t],
  );
  return <DeltaMap still pins={pins} className="h-48 rounded-panel" />;
}
