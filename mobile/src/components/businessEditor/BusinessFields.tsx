import type { Point } from '@delta/shared/rules/geo';
import { CATEGORIES, sectionOf, type Category } from '@delta/shared/rules/sections';
import { MAX_BUSINESS_PHOTOS } from '@delta/shared/schemas/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { CheckboxField, ChoiceField } from '../form/ChoiceField';
import { useFormField } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { PinPicker } from '../map/PinPicker';
import { PhotosField } from '../photos/PhotosField';
import { AmenitiesField } from '../places/AmenitiesField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { HoursField } from './HoursField';
import { LookalikeWarning } from './LookalikeWarning';

/** What approval needs comes first, then what makes a profile worth choosing. */
export function BusinessFields({ id }: { id: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const category = useFormField<Category | ''>('category').value;
  const comesToBoat = useFormField<boolean>('comesToBoat').value;
  const pin = useFormField<Point | null>('pin');
  const pinError = useFormField<number>('lat').error;
  const isPlace = category !== '' && sectionOf(category) === 'places';
  return (
    <>
      <ChoiceField
        name="category"
        label={t('businessEditor.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`category.${value}`),
          icon: CATEGORY_LOOKS[value].icon,
        }))}
      />
      <TextField name="name" label={t('businessEditor.name')} autoCapitalize="words" />
      <LookalikeWarning field="name" ownId={id} />

      <Section title={t('businessEditor.contact')}>
        <Text variant="detail">{t('businessEditor.contactHint')}</Text>
        <TextField name="phone" kind="phone" label={t('businessEditor.phone')} />
        <LookalikeWarning field="phone" ownId={id} />
        <TextField name="messageNumber" kind="whatsApp" label={t('businessEditor.messageNumber')} />
        <LookalikeWarning field="messageNumber" ownId={id} />
        <TextField name="email" kind="email" label={t('businessEditor.email')} />
      </Section>

      <Section title={t('business.location')} accent="green">
        <TextField name="zone" label={t('businessEditor.zone')} placeholder={t('businessEditor.zoneExample')} />
        <TextField name="address" label={t('businessEditor.address')} hint={t('businessEditor.addressHint')} />
        <PinPicker
          label={t('businessEditor.pin')}
          value={pin.value}
          onChange={pin.onChange}
          error={pinError && 'pin_missing'}
        />
      </Section>

      <Section title={t('businessEditor.services')} accent="amber">
        <TextField name="description" multiline label={t('businessEditor.description')} />
        <TextField
          name="specialities"
          label={t('businessEditor.specialities')}
          hint={t('businessEditor.specialitiesHint')}
          placeholder={isPlace ? undefined : t('businessEditor.specialitiesExample')}
        />
        {(!isPlace || comesToBoat) && <CheckboxField name="comesToBoat" label={t('businessEditor.comesToBoat')} />}
        <PhotosField name="photos" label={t('businessEditor.photos')} max={MAX_BUSINESS_PHOTOS} />
      </Section>

      <Section title={t('business.hours')} accent="teal">
        <HoursField name="hours" />
      </Section>
      <AmenitiesField name="amenities" />
    </>
  );
}
