import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../../i18n/errorText';
import { isNotFound, isOffline } from '../../services/RequestError';
import { Button } from './Button';
import { IconSquare } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 rounded-panel border-2 border-dashed border-line p-6">
      <IconSquare icon={icon} accent="blue" />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="detail" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

export function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 rounded-panel bg-card p-4">
          <View className="h-12 w-12 rounded-control bg-line" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-2/3 rounded-full bg-line" />
            <View className="h-3 w-1/3 rounded-full bg-line" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Stands where data is missing: the reason and a retry if it failed, else a skeleton. */
export function Pending({
  error,
  refresh,
  rows,
}: {
  error?: unknown;
  refresh?(): unknown;
  rows?: number;
}): ReactElement {
  const { t } = useTranslation();
  if (!error) return <Skeleton rows={rows} />;
  if (isNotFound(error)) return <EmptyState icon={CircleAlert} title={errorText(error)} />;
  return (
    <EmptyState
      icon={isOffline(error) ? CloudOff : CircleAlert}
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={refresh && { label: t('common.retry'), onPress: refresh }}
    />
  );
}
