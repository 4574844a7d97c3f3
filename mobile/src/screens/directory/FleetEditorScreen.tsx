import { RENTAL_PERIODS } from '@delta/shared/rules/fleet';
import { currencyNamedIn } from '@delta/shared/rules/numbers';
import { typedNumber } from '@delta/shared/rules/numbers';
import type { BusinessDetail } from '@delta/shared/schemas/business';
import { CURRENCIES } from '@delta/shared/schemas/common';
import { fleetItemInputSchema, type FleetItem } from '@delta/shared/schemas/fleet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatTypeField } from '../../components/boat/BoatTypeField';
import { EditableBusiness } from '../../components/businessEditor/EditableBusiness';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { PhotosField } from '../../components/photos/PhotosField';
import { DeleteButton } from '../../components/ui/DeleteButton';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps } from '../../navigation/screenTable';
import { api } from '../../services/api';
import { formPhotos, releasePhotos, uploadedUrls } from '../../services/photos.service';
import { showToast } from '../../store/dialogs.store';
import type { DirectoryParams } from '.';

export default function FleetEditorScreen({ route }: ScreenProps<DirectoryParams['FleetEditor']>): ReactElement {
  const { t } = useTranslation();
  const { businessId, id } = route.params;
  return (
    <EditableBusiness id={businessId} title={t('rentals.fleet')}>
      {(business) => {
        const item = business.fleet.find((boat) => boat.id === id);
        // The key restarts the form when the server's copy turns out newer than the stored one.
        return id && !item ? undefined : <FleetForm key={JSON.stringify(item)} business={business} item={item} />;
      }}
    </EditableBusiness>
  );
}

function FleetForm({ business, item }: { business: BusinessDetail; item: FleetItem | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const form = useForm({
    schema: fleetItemInputSchema,
    draftName: `fleet.${business.id}.${item?.id ?? 'new'}`,
    initialValues: {
      name: item?.name ?? '',
      boatType: item?.boatType ?? '',
      capacity: typedNumber(item?.capacity, format),
      pricePerHour: typedNumber(item?.pricePerHour, format),
      priceHalfDay: typedNumber(item?.priceHalfDay, format),
      priceDay: typedNumber(item?.priceDay, format),
      currency: (item ?? business.fleet.at(-1))?.currency ?? 'ARS',
      photos: formPhotos([item?.photoUrl]),
    },
    async onSubmit(input, { idempotencyKey, values: { photos } }) {
      const [photoUrl = null] = await uploadedUrls(photos);
      const body = { ...input, photoUrl };
      if (item) await api.updateFleetItem({ params: { id: item.id }, body });
      else await api.addFleetItem({ params: { id: business.id }, body }, { idempotencyKey });
      void releasePhotos(photos);
      showToast(t('rentals.saved'));
      goBack();
    },
  });
  function adoptCurrency(typedPrice: string): void {
    const named = currencyNamedIn(typedPrice);
    if (named) void form.formik.setFieldValue('currency', named, false);
  }
  return (
    <Screen
      title={t(item ? 'rentals.edit' : 'rentals.add')}
      subtitle={business.name}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Form form={form}>
        <TextField name="name" label={t('rentals.name')} maxLength={80} />
        <BoatTypeField name="boatType" />
        <TextField name="capacity" kind="digits" label={t('rentals.people')} />
        <PhotosField name="photos" label={t('rentals.photo')} max={1} />
        <Section title={t('rentals.prices')} accent="violet">
          <Text variant="detail">{t('rentals.pricesHint')}</Text>
          <ChoiceField
            name="currency"
            label={t('rentals.currency')}
            options={CURRENCIES.map((value) => ({ value, label: t(`rentals.currencies.${value}`) }))}
          />
          {RENTAL_PERIODS.map((period) => (
            <TextField
              key={period}
              name={period}
              kind="amount"
              currency={form.formik.values.currency}
              label={t(`rentals.period.${period}`)}
              onChangeText={adoptCurrency}
            />
          ))}
        </Section>
      </Form>
      {item && (
        <DeleteButton
          label={t('rentals.remove')}
          question={t('rentals.removeQuestion', { name: item.name })}
          onDelete={() => api.deleteFleetItem({ params: { id: item.id } }).then(goBack)}
        />
      )}
    </Screen>
  );
}
