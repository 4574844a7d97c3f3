import { costPerPerson } from '@delta/shared/rules/tripCost';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { estimateText, litresText } from '../../i18n/tripFormat';
import type { TripEditor } from '../../services/tripEditor';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ShareSheet } from './ShareSheet';
import { STAGE_COSTS } from './StagePanel';

/** Stays in view under the editor. */
export function TotalBar({ editor }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const plan = useStore(editor.plan);
  const [isSharing, setSharing] = useState(false);
  const { fuelCost, stageCost, total } = plan.estimate;
  const money = (amount: number | null): string => estimateText(amount, plan.trip.currency, format);
  const each = costPerPerson(total, plan.trip.people);
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <View className="flex-1">
        <Text variant="detail" capped>
          {t('tripCosts.sum', { fuel: money(fuelCost), stops: money(stageCost) })}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text testID="trip-total" variant="title" capped>
            {money(total)}
          </Text>
          {each !== null && (
            <Text variant="detail" capped>
              {t('tripCosts.perPerson', { amount: money(each) })}
            </Text>
          )}
        </View>
      </View>
      <IconButton
        icon={Share2}
        label={t('tripShare.title')}
        disabled={!plan.points.length}
        onPress={() => setSharing(true)}
      />
      {isSharing && <ShareSheet plan={plan} onClose={() => setSharing(false)} />}
    </View>
  );
}

export function CostSplit({ editor }: { editor: TripEditor }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, estimate } = useStore(editor.plan);
  if (!trip.stages.length) return null;
  const { litres, fuelCost, total } = estimate;
  const money = (amount: number | null): string => estimateText(amount, trip.currency, format);
  const each = costPerPerson(total, trip.people);
  return (
    <Section title={t('tripCosts.title')} accent="green">
      <Card className="gap-2">
        <Line label={dotted(t('tripCosts.fuel'), litres && litresText(litres, format))} amount={money(fuelCost)} />
        {STAGE_COSTS.map((cost) => (
          <Line key={cost} label={t(`tripCosts.${cost}`)} amount={money(estimate[cost])} />
        ))}
        <View className="border-t border-line" />
        <Line strong label={t('tripCosts.total')} amount={money(total)} />
        {each !== null && <Line label={t('tripCosts.eachOf', { people: trip.people })} amount={money(each)} />}
      </Card>
      <Text variant="caption">{t('tripCosts.method')}</Text>
    </Section>
  );
}

function Line({ label, amount, strong }: { label: string; amount: string; strong?: boolean }): ReactElement {
  const variant = strong ? 'strong' : 'body';
  return (
    <View accessible testID="cost-line" className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant}>{amount}</Text>
    </View>
  );
}
