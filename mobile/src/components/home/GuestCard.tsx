import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BENEFITS = ['trips', 'boat', 'market', 'reviews'] as const;

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card accent="blue" className="gap-2">
      <Text variant="heading" role="heading" aria-level={2}>
        {t('home.guest.title')}
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row gap-2">
          <Icon icon={Check} color="success" size={18} />
          <Text variant="detail" className="flex-1">
            {t(`home.guest.${benefit}`)}
          </Text>
        </View>
      ))}
      <Button className="mt-1" label={t('home.guest.action')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
