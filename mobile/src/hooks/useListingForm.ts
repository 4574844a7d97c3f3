import { USUAL_CURRENCY } from '@delta/shared/rules/listings';
import { typedNumber } from '@delta/shared/rules/numbers';
import { sectionOf } from '@delta/shared/rules/sections';
import type { ManagedBusiness } from '@delta/shared/schemas/business';
import type { Currency } from '@delta/shared/schemas/common';
import { listingInputSchema, type Listing, type ListingKind } from '@delta/shared/schemas/listing';
import { useEffect, useEffectEvent } from 'react';
import type { Format } from '../i18n/format';
import { editListing, postListing } from '../services/listings.service';
import { formPhotos, releasePhotos, uploadedUrls, type FormPhoto } from '../services/photos.service';
import { useApiList } from './useApi';
import { useForm, type FormState } from './useForm';
import { useFormat } from './useFormat';

const NO_SPECS = { boatType: '', lengthM: '', year: '', engine: '', engineHours: '' };
const NO_CONTACTS = { phone: '', messageNumber: '', email: '' };

type TypedField = 'title' | 'description' | 'price' | 'zone' | keyof typeof NO_SPECS | keyof typeof NO_CONTACTS;

export type ListingValues = Record<TypedField, string> & {
  businessId: string | null;
  kind: ListingKind;
  currency: Currency;
  condition: Listing['condition'];
  /** Named as the server names it, so that its errors land on this field. */
  photoUrls: FormPhoto[];
};

interface Options {
  /** The listing to edit or to copy. */
  source: Listing | undefined;
  isEdit: boolean;
  businesses: readonly ManagedBusiness[];
  onSaved(listing: Listing): void;
}

export function useListingForm({ source, isEdit, businesses, onSaved }: Options): FormState<ListingValues> {
  const format = useFormat();
  const earlier = useApiList('myListings', { query: {} }).items ?? [];
  const initialValues = startingValues(source, earlier, businesses, format);
  const form = useForm({
    schema: listingInputSchema,
    initialValues,
    draftName: `listing.${source ? `${isEdit ? 'edit' : 'copy'}.${source.id}` : 'new'}`,
    toInput: (values) => ({
      ...values,
      ...(values.kind !== 'boat' && NO_SPECS),
      ...(values.businessId !== null && NO_CONTACTS),
      photoUrls: [],
    }),
    async onSubmit(input, { idempotencyKey, values }) {
      const body = { ...input, photoUrls: await uploadedUrls(values.photoUrls) };
      const saved = await (source && isEdit ? editListing(source.id, body) : postListing(body, idempotencyKey));
      await releasePhotos(values.photoUrls);
      onSaved(saved);
    },
  });

  // The form opens on what the device knows. Fresher starting values then reach the fields that are untouched.
  const adoptStartingValues = useEffectEvent(() => {
    const { formik, discardDraft } = form;
    if (discardDraft || formik.submitCount > 0 || formik.isSubmitting) return;
    const typed = Object.entries(formik.values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(formik.initialValues[field as keyof ListingValues]),
    );
    formik.resetForm({ values: initialValues });
    if (typed.length) void formik.setValues({ ...initialValues, ...Object.fromEntries(typed) });
  });
  const startingKey = JSON.stringify(initialValues);
  useEffect(() => adoptStartingValues(), [startingKey]);
  return form;
}

/** A new listing starts with the seller, zone and contacts of the last one. */
function startingValues(
  source: Listing | undefined,
  earlier: readonly Listing[],
  businesses: readonly ManagedBusiness[],
  format: Format,
): ListingValues {
  const last = source ?? earlier[0];
  const lastPrivate = [source, ...earlier].find((listing) => listing?.businessId === null);
  const shop = businesses.find(({ category }) => sectionOf(category) === 'sellers');
  return {
    businessId: last ? last.businessId : (shop?.id ?? null),
    kind: source?.kind ?? 'boat',
    photoUrls: formPhotos(source?.photoUrls ?? []),
    title: source?.title ?? '',
    description: source?.description ?? '',
    price: typedNumber(source?.price, format),
    currency: source?.currency ?? USUAL_CURRENCY.boat,
    condition: source?.condition ?? 'used',
    zone: last?.zone ?? '',
    boatType: source?.boatType ?? '',
    lengthM: typedNumber(source?.lengthM, format),
    year: typedNumber(source?.year, format),
    engine: source?.engine ?? '',
    engineHours: typedNumber(source?.engineHours, format),
    phone: lastPrivate?.phone ?? '',
    messageNumber: lastPrivate?.messageNumber ?? '',
    email: lastPrivate?.email ?? '',
  };
}
