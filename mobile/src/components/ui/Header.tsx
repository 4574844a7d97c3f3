import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from './Button';
import { SosButton } from './SosButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  hasBack: boolean;
}

export const Header = memo(function Header({
  title,
  subtitle,
  hasBack,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  return (
    <View className="z-10 gap-3 rounded-b-header bg-header px-4 pb-4" style={{ paddingTop: top + 16 }}>
      <View className="flex-row items-center gap-3">
        {hasBack && <IconButton tone="glass" icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
        <View className="flex-1">
          <Text variant="title" role="heading" aria-level={1} numberOfLines={3} capped className="text-on-header">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" capped className="text-on-header-muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <SosButton onPress={() => navigation.navigate('Emergency')} />
      </View>
      {children}
    </View>
  );
});
