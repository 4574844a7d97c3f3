import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { lastContact } from '../../store/connection.store';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(15_000);
  const { at } = lastContact.useValue();
  return (
    <View role="status" className="-mt-6 flex-row items-center justify-center gap-2 bg-warning-tint px-4 pb-2 pt-8">
      <Icon icon={CloudOff} color="warning" size={16} />
      <Text variant="label" capped className="shrink text-warning">
        {at === null ? t('common.offline') : t('common.offlineSince', { age: format.age(now - at) })}
      </Text>
    </View>
  );
}
