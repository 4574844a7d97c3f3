import { GUIDES } from '@delta/shared/rules/tailoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUIDE_LOOKS, GuideLinks } from '../../components/home/GuideLinks';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/screenTable';
import type { HomeParams } from '.';

export default function GuideScreen({ route }: ScreenProps<HomeParams['Guide']>): ReactElement {
  const { t } = useTranslation();
  const guide = GUIDES.find((id) => id === route.params.id);
  return (
    <Screen title={guide ? t(`guides.${guide}.title`) : t('guides.title')}>
      {guide && (
        <Card accent={GUIDE_LOOKS[guide].accent} className="gap-4">
          {t(`guides.${guide}.points`, { returnObjects: true }).map(({ lead, text }) => (
            <View key={lead} className="gap-1">
              <Text variant="strong" role="heading" aria-level={2}>
                {lead}
              </Text>
              <Text>{text}</Text>
            </View>
          ))}
        </Card>
      )}
      <GuideLinks title={t('guides.more')} guides={GUIDES.filter((id) => id !== guide)} />
    </Screen>
  );
}
