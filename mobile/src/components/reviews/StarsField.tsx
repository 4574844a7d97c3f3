import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, useFormField } from '../form/FieldFrame';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { STAR_VALUES } from './Stars';

const MEANINGS = ['awful', 'poor', 'fair', 'good', 'excellent'] as const;

/** Its form value is the number of stars, 0 until one is tapped. */
export function StarsField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField<number>(name);
  const meaning = MEANINGS[value - 1];
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={meaning ? t(`reviews.meaning.${meaning}`) : t('errors.stars_required')}
      className="items-center"
    >
      <View role="radiogroup" aria-label={label} className="flex-row">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={t('reviews.stars', { count: stars })}
            onPress={() => onChange(stars)}
            className="h-14 w-12 items-center justify-center"
          >
            <Icon icon={Star} size={38} color={stars <= value ? 'star' : 'outline'} filled={stars <= value} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
