import { WEEKDAYS, type Hours } from '@delta/shared/rules/hours';
import { schedulesOf, weekdayAt, type OpeningSpan } from '@delta/shared/rules/schedules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function HoursSection({ hours }: { hours: Hours }): ReactElement {
  const { t } = useTranslation();
  const today = weekdayAt(useNow());
  const schedules = schedulesOf(hours);
  const describe = (spans: OpeningSpan[] | undefined): string =>
    spans
      ?.map(([opens, closes]) =>
        opens === '00:00' && closes === '24:00' ? t('business.allDay') : `${opens}–${closes}`,
      )
      .join(', ') || t('business.closed');
  const rows =
    schedules[0]?.days.length === WEEKDAYS.length
      ? [{ day: today, label: t('business.everyDay') }]
      : WEEKDAYS.map((day) => ({ day, label: t(`hours.weekday.${day}`) }));
  return (
    <Section title={t('business.hours')} accent="teal">
      {schedules.length ? (
        <Card className="gap-2">
          {rows.map(({ day, label }) => (
            <View key={day} accessible className="flex-row flex-wrap justify-between gap-x-4">
              <Text variant={day === today ? 'label' : 'detail'}>{label}</Text>
              <Text variant={day === today ? 'label' : 'detail'} className="shrink">
                {describe(hours[day])}
              </Text>
            </View>
          ))}
          <Text variant="caption">{t('business.hoursZone')}</Text>
        </Card>
      ) : (
        <Text variant="detail">{t('business.hoursUnknown')}</Text>
      )}
    </Section>
  );
}
