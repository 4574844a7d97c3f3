import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { useSyncedState } from '../../services/sync.service';
import type { TripEditor } from '../../services/tripEditor';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { SyncStatus } from './SyncStatus';

/** The trip's length, and whether it has reached the server. */
export function TripStatus({ editor }: { editor: TripEditor }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { km, hours, legs } = useStore(editor.plan, (plan) => plan.estimate);
  const row = useSyncedState((state) => state.trips[editor.id]);
  if (!row) return null;
  const status = row.waiting ? (
    <SyncStatus row={row} onRetry={() => editor.keep()} />
  ) : (
    <Badge tone="success" label={t('trips.saved')} />
  );
  return (
    <View className={row.refusal ? 'gap-2' : 'flex-row flex-wrap items-center justify-between gap-x-2'}>
      <Text variant="detail">
        {legs.length > 0 &&
          dotted(t('tripRoute.estimated', { distance: format.distance(km) }), hours && format.duration(hours * 60))}
      </Text>
      {status}
    </View>
  );
}
