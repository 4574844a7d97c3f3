import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncedState } from '../../services/sync.service';
import { Screen } from '../ui/Screen';
import { EmptyState, Skeleton } from '../ui/States';

/** Stands for a trip or boat that the device is still reading, or does not hold. */
export function MissingRecord({ title, loading }: { title: string; loading?: boolean }): ReactElement {
  const { t } = useTranslation();
  const loaded = useSyncedState((state) => state.loaded);
  return (
    <Screen title={title}>
      {loaded && !loading ? <EmptyState icon={CircleAlert} title={t('errors.not_found')} /> : <Skeleton />}
    </Screen>
  );
}
