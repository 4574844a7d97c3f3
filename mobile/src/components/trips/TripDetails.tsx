import { CURRENCIES, daySchema } from '@delta/shared/schemas/common';
import { MAX_NAME_LENGTH, tripInputSchema } from '@delta/shared/schemas/trip';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAddBoat } from '../../hooks/useAddBoat';
import { useFormat } from '../../hooks/useFormat';
import { useLiveForm } from '../../hooks/useLiveForm';
import { useBoats } from '../../hooks/useSynced';
import type { TripEditor } from '../../services/tripEditor';
import { Choice } from '../form/ChoiceField';
import { DateBox } from '../form/DateField';
import { FieldFrame } from '../form/FieldFrame';
import { TextBox } from '../form/TextField';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';

const FIELDS = tripInputSchema.pick({
  name: true,
  people: true,
  fuelPricePerLitre: true,
}).shape;
const HALF = 'max-w-full grow basis-[10rem]';

export function TripDetails({ editor }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const details = useStore(
    editor.plan,
    useShallow(({ trip: { stages, ...rest } }) => rest),
  );
  const sunset = useStore(editor.plan, (plan) => plan.day.sunset);
  const hasBoat = useStore(editor.plan, (plan) => plan.boat !== null);
  const field = useLiveForm(FIELDS, details, (changes) => editor.set(changes));

  const { currency } = details;
  // A browser's date field is empty while a date is half typed.
  const [unreadDate, setUnreadDate] = useState<string>();
  function changeDate(date: string): void {
    const isDay = daySchema.safeParse(date).success;
    setUnreadDate(isDay ? undefined : date);
    if (isDay) editor.set({ date });
  }
  return (
    <Section title={t('tripDetails.title')}>
      <TextBox label={t('tripDetails.name')} maxLength={MAX_NAME_LENGTH} {...field('name')} />
      <View className="flex-row flex-wrap gap-3">
        <DateBox
          label={t('tripDetails.date')}
          hint={sunset === null ? undefined : t('tripWarnings.sunsetAt', { time: format.time(sunset) })}
          error={unreadDate === undefined ? undefined : 'invalid'}
          className={HALF}
          value={unreadDate ?? details.date}
          onChange={changeDate}
        />
        <TextBox kind="digits" label={t('tripDetails.people')} className="grow basis-24" {...field('people')} />
      </View>
      <DateBox
        optional
        mode="time"
        label={t('tripDetails.departure')}
        hint={details.departureTime ? undefined : t('tripDetails.departureHint')}
        value={details.departureTime ?? ''}
        onChange={(time) => editor.set({ departureTime: time || null })}
      />
      <BoatChoice editor={editor} boatId={hasBoat ? details.boatId : null} />
      <View className="flex-row flex-wrap gap-3">
        {hasBoat && (
          <TextBox
            kind="amount"
            label={t('tripDetails.fuelPrice')}
            currency={currency}
            className={HALF}
            {...field('fuelPricePerLitre')}
          />
        )}
        <Choice
          label={t('tripDetails.currency')}
          options={CURRENCIES.map((value) => ({ value, label: t(`tripDetails.${value}`) }))}
          value={currency}
          onChange={(chosen) => editor.set({ currency: chosen })}
        />
      </View>
    </Section>
  );
}

function BoatChoice({ editor, boatId }: { editor: TripEditor; boatId: string | null }): ReactElement {
  const { t } = useTranslation();
  const boats = useBoats() ?? [];
  const addBoat = useAddBoat(editor);
  const label = t('tripDetails.boat');
  if (!boats.length) {
    return (
      <FieldFrame label={label} className="items-start">
        <Chip role="button" icon={Plus} label={t('tripDetails.addBoat')} onPress={addBoat} />
      </FieldFrame>
    );
  }
  const options = [
    ...boats.map(({ id, content }) => ({ value: id, label: content.name })),
    { value: null, label: t('tripDetails.noBoat') },
  ];
  return <Choice label={label} options={options} value={boatId} onChange={(id) => editor.set({ boatId: id })} />;
}
