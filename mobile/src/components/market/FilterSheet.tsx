import { filterFormSchema, mayBeBoat, tidySearch } from '@delta/shared/rules/marketSearch';
import { typedNumber } from '@delta/shared/rules/numbers';
import { SELLER_TYPES } from '@delta/shared/rules/sections';
import { BOAT_TYPES, CURRENCIES } from '@delta/shared/schemas/common';
import { CONDITIONS, LISTING_KINDS, type MarketSearch } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useListingCount } from '../../hooks/useListings';
import { useSettled } from '../../hooks/useSettled';
import { ChoiceField } from '../form/ChoiceField';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import type { Option } from '../ui/PillSwitcher';
import { Sheet } from '../ui/Sheet';
import { PriceField } from './PriceField';

const PAIR = 'flex-row flex-wrap gap-3';
const HALF = 'min-w-28 flex-1';
const NO_BOAT_RANGES = { minLength: '', maxLength: '', minYear: '', maxYear: '' };

interface Props {
  search: MarketSearch;
  onApply(search: MarketSearch): void;
  onClose(): void;
}

export function FilterSheet({ search, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const initialValues = {
    kind: search.kind ?? null,
    condition: search.condition ?? null,
    sellerType: search.sellerType ?? null,
    currency: search.currency ?? null,
    minPrice: typedNumber(search.minPrice, format),
    maxPrice: typedNumber(search.maxPrice, format),
    zone: search.zone ?? '',
    boatType: search.boatType ?? null,
    minLength: typedNumber(search.minLength, format),
    maxLength: typedNumber(search.maxLength, format),
    minYear: typedNumber(search.minYear, format),
    maxYear: typedNumber(search.maxYear, format),
  };
  const toInput = (values: typeof initialValues): object => ({ ...values, ...(!mayBeBoat(values) && NO_BOAT_RANGES) });
  const form = useForm({
    schema: filterFormSchema,
    initialValues,
    toInput,
    async onSubmit(filters) {
      onApply(tidySearch({ ...search, ...filters }));
      onClose();
    },
  });
  const { values } = form.formik;
  const settled = useSettled(values);
  const filters = filterFormSchema.safeParse(toInput(settled)).data;
  const count = useListingCount(tidySearch({ ...search, ...filters }), filters !== undefined);
  const isCounted = filters && settled === values && count !== undefined;
  const applyLabel = isCounted
    ? t('marketFilters.applyCount', { count, number: format.number(count) })
    : t('marketFilters.apply');

  function anyOr<Value>(choices: readonly Value[], labelOf: (value: Value) => string): Option<Value | null>[] {
    return [{ value: null, label: t('common.all') }, ...choices.map((value) => ({ value, label: labelOf(value) }))];
  }
  return (
    <Sheet title={t('marketFilters.title')} onClose={onClose} footer={<SubmitButton form={form} label={applyLabel} />}>
      <Form form={form}>
        <ChoiceField
          name="kind"
          label={t('marketFilters.kind')}
          options={anyOr(LISTING_KINDS, (kind) => t(`listingKinds.${kind}`))}
        />
        <ChoiceField
          name="condition"
          label={t('listingField.condition')}
          options={anyOr(CONDITIONS, (condition) => t(`condition.${condition}`))}
        />
        <ChoiceField
          name="currency"
          label={t('listingField.currency')}
          hint={t('marketFilters.currencyHint')}
          options={anyOr(CURRENCIES, (currency) => t(`currencyName.${currency}`))}
        />
        <View className={PAIR}>
          <PriceField name="minPrice" label={t('marketFilters.minPrice')} className={HALF} />
          <PriceField name="maxPrice" label={t('marketFilters.maxPrice')} className={HALF} />
        </View>
        <ChoiceField
          name="sellerType"
          label={t('marketFilters.seller')}
          options={anyOr(SELLER_TYPES, (type) => t(`sellerType.${type}`))}
        />
        <TextField name="zone" label={t('listingField.zone')} placeholder={t('listingEditor.zoneExample')} />
        {mayBeBoat(values) && (
          <>
            <ChoiceField
              name="boatType"
              label={t('listingField.boatType')}
              options={anyOr(BOAT_TYPES, format.boatType)}
            />
            <View className={PAIR}>
              <TextField name="minLength" kind="measure" label={t('marketFilters.minLength')} className={HALF} />
              <TextField name="maxLength" kind="measure" label={t('marketFilters.maxLength')} className={HALF} />
            </View>
            <View className={PAIR}>
              <TextField name="minYear" kind="digits" label={t('marketFilters.minYear')} className={HALF} />
              <TextField name="maxYear" kind="digits" label={t('marketFilters.maxYear')} className={HALF} />
            </View>
          </>
        )}
      </Form>
    </Sheet>
  );
}
