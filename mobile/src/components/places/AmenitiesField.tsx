import { AMENITIES, type Amenities, type Amenity } from '@delta/shared/schemas/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, useFormField } from '../form/FieldFrame';
import { Chip } from '../ui/Chip';
import { AMENITY_ICONS } from './amenityIcons';
import { Fact } from './Fact';

const ANSWERS = [
  ['yes', true],
  ['no', false],
  ['unknown', undefined],
] as const;

/** Yes, no or unknown for each amenity. An unknown one is left out of the value. */
export function AmenitiesField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField<Amenities>(name);
  const answer = (amenity: Amenity, has: boolean | undefined): void =>
    onChange(Object.fromEntries(Object.entries({ ...value, [amenity]: has }).filter(([, is]) => is !== undefined)));
  return (
    <FieldFrame label={t('places.amenities')} error={error}>
      <View className="gap-3 pt-1">
        {AMENITIES.map((amenity) => (
          <View
            key={amenity}
            role="radiogroup"
            aria-label={t(`amenity.${amenity}`)}
            className="flex-row flex-wrap items-center gap-x-2 gap-y-1"
          >
            <View className="min-w-28 flex-1">
              <Fact icon={AMENITY_ICONS[amenity]} text={t(`amenity.${amenity}`)} />
            </View>
            <View className="max-w-full flex-row flex-wrap gap-1">
              {ANSWERS.map(([word, has]) => (
                <Chip
                  key={word}
                  label={t(`places.answer.${word}`)}
                  spokenLabel={`${t(`amenity.${amenity}`)}: ${t(`places.answer.${word}`)}`}
                  selected={value[amenity] === has}
                  onPress={() => answer(amenity, has)}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
