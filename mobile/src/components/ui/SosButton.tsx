import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SosButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.emergency')}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1.5 rounded-control border-2 border-white bg-emergency px-2.5"
    >
      <Icon icon={LifeBuoy} color="on-header" size={18} />
      <Text variant="label" capped className="text-on-header">
        {t('common.sos')}
      </Text>
    </Touchable>
  );
}
