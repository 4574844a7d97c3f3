import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAudience } from '../../hooks/useAudience';
import { audienceAsked, preferences } from '../../store/preferences.store';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The first launch's one question. It blocks nothing, and once answered or dismissed it does not return. */
export function AudienceQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const { label, options, value, onChange } = useAudience();
  const wasAsked = audienceAsked.useValue();
  const areLoaded = [audienceAsked.useLoaded(), preferences.useLoaded()].every(Boolean);
  if (!areLoaded || wasAsked || value !== null) return null;
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading" aria-level={2}>
            {label}
          </Text>
          <Text variant="detail">{t('audience.effect')}</Text>
        </View>
        <IconButton
          tone="plain"
          icon={X}
          label={t('audience.notNow')}
          className="-mr-2 -mt-2"
          onPress={() => void audienceAsked.update(() => true)}
        />
      </View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          onPress={() => onChange(option.value)}
          className="flex-row items-center gap-3 rounded-control bg-tint px-3 py-2"
        >
          <Icon icon={option.icon} size={22} />
          <View className="flex-1">
            <Text variant="strong">{option.label}</Text>
            <Text variant="detail">{t(`audience.who.${option.value}`)}</Text>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}
