import { typedNumber } from '@delta/shared/rules/numbers';
import { listingInputSchema, type Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { editListing } from '../../services/listings.service';
import { showToast } from '../../store/dialogs.store';
import { Form, SubmitButton } from '../form/Form';
import { Button } from '../ui/Button';
import { PriceField } from './PriceField';

const schema = z.object({ price: listingInputSchema.shape.price, currency: listingInputSchema.shape.currency });

/** Changes a price without leaving the list. */
export function PriceEditor({ listing, onClose }: { listing: Listing; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { price: typedNumber(listing.price, useFormat()), currency: listing.currency },
    async onSubmit(input) {
      await editListing(listing.id, input);
      showToast(t('myListings.priceSaved'));
      onClose();
    },
  });
  return (
    <Form form={form}>
      <PriceField
        name="price"
        label={t('myListings.newPrice')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.formik.submitForm}
      />
      <SubmitButton form={form} label={t('common.save')} />
      <Button compact tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Form>
  );
}
