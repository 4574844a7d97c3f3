import type { Leg } from '@delta/shared/rules/tripCost';
import type { Visit } from '@delta/shared/rules/tripDay';
import type { Currency } from '@delta/shared/schemas/common';
import type { Stage } from '@delta/shared/schemas/trip';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { useServicesNear } from '../../hooks/useServicesNear';
import { dotted } from '../../i18n/format';
import { litresText, tripTimeText } from '../../i18n/tripFormat';
import type { TripEditor } from '../../services/tripEditor';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { DragOrder } from './DragOrder';
import { DragHandle, DragRow } from './DragRow';
import { STAGE_COSTS, StagePanel } from './StagePanel';

const CATEGORIES_NAMED = 2;

interface Props {
  editor: TripEditor;
  order: DragOrder;
  stage: Stage;
  visit: Visit;
  /** To the next stage, if there is one. */
  leg: Leg | undefined;
  date: string;
  currency: Currency;
}

export const StageRow = memo(function StageRow(props: Props): ReactElement {
  const { editor, order, stage, visit, leg, date, currency } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const isStart = stage.order === 0;
  const { at, closed } = visit;
  const timing = dotted(
    at !== null && t(isStart ? 'tripRoute.leaves' : 'tripRoute.arrives', { time: tripTimeText(at, date, format) }),
    !isStart && stage.stayMinutes && t('tripRoute.stays', { span: format.duration(stage.stayMinutes) }),
  );
  const costs = dotted(
    ...STAGE_COSTS.map((cost) => stage[cost] && `${t(`tripCosts.${cost}`)} ${format.money(stage[cost], currency)}`),
  );
  return (
    <DragRow order={order} id={stage.id}>
      <Card className="gap-0 p-0">
        <View className="flex-row" testID="stage">
          <Touchable
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            className="flex-1 flex-row items-center gap-3 py-3 pl-3"
          >
            <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary px-1">
              <Text variant="label" capped className="text-on-primary">
                {stage.order + 1}
              </Text>
            </View>
            <View className="flex-1 gap-0.5">
              <Text variant="strong">{stage.label}</Text>
              {timing ? <Text className="text-sm">{timing}</Text> : null}
              {costs ? <Text variant="detail">{costs}</Text> : null}
              <NearbyLine stage={stage} />
              {closed && (
                <Badge
                  tone="warning"
                  label={t(`tripRoute.closed.${closed.when}`, { when: tripTimeText(closed.opensAt, date, format) })}
                />
              )}
            </View>
          </Touchable>
          <DragHandle order={order} id={stage.id} />
        </View>
        {isOpen && <StagePanel {...{ editor, stage, currency }} isLast={!leg} />}
      </Card>
      {leg && <LegLine leg={leg} order={order} />}
    </DragRow>
  );
});

function NearbyLine({ stage }: { stage: Stage }): ReactElement | null {
  const { t } = useTranslation();
  const groups = useServicesNear(stage);
  if (!groups.length) return null;
  const named = groups
    .slice(0, CATEGORIES_NAMED)
    .map(({ category, count }) => t(`tripServices.${category}`, { count }))
    .join(', ');
  const others = groups.slice(CATEGORIES_NAMED).reduce((sum, group) => sum + group.count, 0);
  const services = others ? t('tripRoute.nearMore', { services: named, count: others }) : named;
  return <Text variant="detail">{t('tripRoute.near', { services })}</Text>;
}

function LegLine({ leg: { km, hours, litres }, order }: { leg: Leg; order: DragOrder }): ReactElement {
  const format = useFormat();
  const isDragging = useStore(order.drag, (drag) => drag !== null);
  return (
    <View className="flex-row items-center gap-3 pl-3" style={{ opacity: isDragging ? 0 : 1 }}>
      <View className="w-8 items-center gap-1 py-1">
        {[0, 1, 2, 3].map((dot) => (
          <View key={dot} className="h-1 w-1 rounded-full bg-aqua" />
        ))}
      </View>
      <Text variant="label" className="flex-1 text-primary">
        {dotted(format.distance(km), hours !== null && format.duration(hours * 60), litresText(litres, format))}
      </Text>
    </View>
  );
}
