import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function TermsNotice(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View>
      <Text variant="detail" className="text-center">
        {t('account.acceptance')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button compact tone="plain" label={t('legal.terms.title')} onPress={() => navigate('Terms')} />
        <Button compact tone="plain" label={t('legal.privacy.title')} onPress={() => navigate('Privacy')} />
      </View>
    </View>
  );
}
