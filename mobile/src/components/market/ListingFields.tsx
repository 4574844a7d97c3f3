import { USUAL_CURRENCY } from '@delta/shared/rules/listings';
import type { ManagedBusiness } from '@delta/shared/schemas/business';
import { BOAT_TYPES, CURRENCIES } from '@delta/shared/schemas/common';
import { CONDITIONS, LISTING_KINDS, MAX_LISTING_PHOTOS, type ListingKind } from '@delta/shared/schemas/listing';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { ListingValues } from '../../hooks/useListingForm';
import { Choice, ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { PhotosField } from '../photos/PhotosField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';
import { PriceField } from './PriceField';

function useHalfLine(): string {
  return useIsCramped() ? 'w-full' : 'min-w-32 flex-1';
}

/** What a listing needs comes first; what only helps it, last. */
export function ListingFields({ businesses }: { businesses: readonly ManagedBusiness[] }): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<ListingValues>();
  const { kind } = values;
  const half = useHalfLine();
  const chooseKind = (chosen: ListingKind): void =>
    void setValues({ ...values, kind: chosen, currency: values.price ? values.currency : USUAL_CURRENCY[chosen] });
  return (
    <>
      <Choice
        value={kind}
        onChange={chooseKind}
        label={t('listingField.kind')}
        options={LISTING_KINDS.map((value) => ({ value, label: t(`listingKind.${value}`) }))}
      />
      <PhotosField name="photoUrls" label={t('listingField.photos')} max={MAX_LISTING_PHOTOS} />
      <TextField name="title" label={t('listingField.title')} placeholder={t(`listingEditor.titleExample.${kind}`)} />
      <View className="flex-row flex-wrap gap-3">
        <PriceField name="price" label={t('listingField.price')} className={half} />
        <ChoiceField
          name="currency"
          label={t('listingField.currency')}
          options={CURRENCIES.map((value) => ({ value, label: value }))}
        />
      </View>
      <ChoiceField
        name="condition"
        label={t('listingField.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`condition.${value}`) }))}
      />
      <TextField name="description" label={t('listingField.description')} multiline />
      <ContactFields businesses={businesses} />
      {kind === 'boat' && <BoatFields />}
    </>
  );
}

function ContactFields({ businesses }: { businesses: readonly ManagedBusiness[] }): ReactElement {
  const { t } = useTranslation();
  const { businessId } = useFormikContext<ListingValues>().values;
  const sellers = [
    { value: null, label: t('sellerType.private') },
    ...businesses.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Section title={t('listingEditor.contact')} accent="green">
      {(businesses.length > 0 || businessId) && (
        <ChoiceField name="businessId" label={t('listingField.seller')} options={sellers} />
      )}
      <Text variant="detail">{t(businessId ? 'listingEditor.businessContacts' : 'listingEditor.contactHint')}</Text>
      {!businessId && (
        <>
          <TextField name="phone" kind="phone" label={t('listingField.phone')} autoComplete="tel" />
          <TextField name="messageNumber" kind="whatsApp" label={t('listingField.messageNumber')} />
          <TextField name="email" kind="email" label={t('listingField.email')} autoComplete="email" />
        </>
      )}
      <TextField name="zone" label={t('listingField.zone')} placeholder={t('listingEditor.zoneExample')} />
    </Section>
  );
}

function BoatFields(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const half = useHalfLine();
  const given = useFormikContext<ListingValues>().initialValues.boatType;
  const types = [...new Set([...BOAT_TYPES, given, ''])];
  return (
    <Section title={t('listingEditor.specs')} accent="teal">
      <ChoiceField
        name="boatType"
        label={t('listingField.boatType')}
        options={types.map((value) => ({ value, label: value ? format.boatType(value) : t('listingEditor.noType') }))}
      />
      <View className="flex-row flex-wrap gap-3">
        <TextField name="lengthM" kind="measure" label={t('listingField.lengthM')} className={half} />
        <TextField name="year" kind="digits" label={t('listingField.year')} className={half} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <TextField name="engine" label={t('listingField.engine')} className={half} />
        <TextField name="engineHours" kind="amount" label={t('listingField.engineHours')} className={half} />
      </View>
    </Section>
  );
}
