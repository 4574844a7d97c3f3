import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/States';
import { callPhone } from '../../services/contact.service';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center gap-4 bg-page p-4">
      <EmptyState
        icon={CircleAlert}
        title={t('emergency.crashed')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
      <Button label={`${t('emergency.coastGuard')} · 106`} onPress={() => callPhone('106')} />
    </View>
  );
}
