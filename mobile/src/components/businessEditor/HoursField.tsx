import { WEEKDAYS } from '@delta/shared/rules/hours';
import { MAX_SPANS_A_DAY, withDayToggled, type OpeningSpan, type Schedule } from '@delta/shared/rules/schedules';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeText } from '../../i18n/errorText';
import { DateBox } from '../form/DateField';
import { useFormField } from '../form/FieldFrame';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';

const NEW_SCHEDULE: Schedule = { days: [], spans: [['09:00', '18:00']] };
const SECOND_SHIFT: OpeningSpan = ['20:00', '23:00'];

/** Opening hours as groups of days that share them. Its form value is `Schedule[]`. */
export function HoursField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField<Schedule[]>(name);
  const schedules = value.length ? value : [NEW_SCHEDULE];
  const openDays = schedules.flatMap(({ days }) => days);
  const canAddSchedule = openDays.length < WEEKDAYS.length && schedules.every(({ days }) => days.length);
  const setSpans = (index: number, spans: OpeningSpan[]): void =>
    onChange(schedules.map((schedule, place) => (place === index ? { ...schedule, spans } : schedule)));
  return (
    <>
      <Text variant="detail">{t('hours.hint')}</Text>
      {schedules.map(({ days, spans }, index) => (
        <Card key={index} className="p-3">
          <View role="group" aria-label={t('hours.days')} className="flex-row flex-wrap gap-2">
            {WEEKDAYS.map((day) => (
              <Chip
                key={day}
                role="checkbox"
                label={t(`hours.shortDay.${day}`)}
                spokenLabel={t(`hours.weekday.${day}`)}
                selected={days.includes(day)}
                onPress={() => onChange(withDayToggled(schedules, index, day))}
              />
            ))}
          </View>
          {days.length > 0 && <Spans spans={spans} onChange={(changed) => setSpans(index, changed)} />}
        </Card>
      ))}
      {error ? <Notice tone="danger" message={codeText(error)} /> : null}
      {canAddSchedule && (
        <Button
          tone="dashed"
          icon={Plus}
          label={t('hours.addSchedule')}
          onPress={() => onChange([...schedules, NEW_SCHEDULE])}
        />
      )}
    </>
  );
}

function Spans({ spans, onChange }: { spans: OpeningSpan[]; onChange(spans: OpeningSpan[]): void }): ReactElement {
  const { t } = useTranslation();
  const half = useIsCramped() ? 'w-full' : 'min-w-28 flex-1';
  function closingHint(opens: string, closes: string): string | undefined {
    if (!closes || closes > opens) return undefined;
    if (closes === opens) return t('business.allDay');
    return closes === '00:00' ? undefined : t('hours.nextDay');
  }
  const replace = (index: number, span: OpeningSpan): void =>
    onChange(spans.map((other, place) => (place === index ? span : other)));
  return (
    <>
      {spans.map(([opens, closes], index) => (
        <View key={index} className="flex-row flex-wrap gap-2">
          <DateBox
            mode="time"
            label={t('hours.opens')}
            className={half}
            value={opens}
            onChange={(time) => replace(index, [time, closes])}
          />
          <DateBox
            mode="time"
            label={t('hours.closes')}
            hint={closingHint(opens, closes)}
            className={half}
            value={closes}
            onChange={(time) => replace(index, [opens, time])}
          />
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        {spans.length < MAX_SPANS_A_DAY && (
          <Button
            compact
            tone="tinted"
            icon={Plus}
            label={t('hours.addSpan')}
            onPress={() => onChange([...spans, SECOND_SHIFT])}
          />
        )}
        {spans.length > 1 && (
          <Button
            compact
            tone="plain"
            icon={X}
            label={t('hours.removeSpan')}
            onPress={() => onChange(spans.slice(0, -1))}
          />
        )}
      </View>
    </>
  );
}
