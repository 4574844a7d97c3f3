import { moveStage } from '@delta/shared/rules/tripStages';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import type { TripEditor } from '../../services/tripEditor';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { DragOrder } from './DragOrder';
import { StageList } from './StageList';
import { TripActions } from './TripActions';
import { CostSplit, TotalBar } from './TripCosts';
import { TripDetails } from './TripDetails';
import { TripMap } from './TripMap';
import { TripStatus } from './TripStatus';
import { FuelHint, SunsetWarning, TankWarning } from './TripWarnings';

/** Each part reads its own slice of the plan, so that an edit redraws only the parts that it changes. */
export function TripPlanner({ editor, isStored }: { editor: TripEditor; isStored: boolean }): ReactElement {
  const [order] = useState(
    () =>
      new DragOrder(
        () => editor.plan.getState().trip.stages.map((stage) => stage.id),
        (id, index) => editor.change((trip) => moveStage(trip, id, index)),
      ),
  );
  return (
    <Frame editor={editor} order={order}>
      <TripMap editor={editor} />
      <TripStatus editor={editor} />
      <StageList editor={editor} order={order} />
      <SunsetWarning editor={editor} />
      <TankWarning editor={editor} />
      <FuelHint editor={editor} />
      <TripDetails editor={editor} />
      <CostSplit editor={editor} />
      {isStored && <TripActions editor={editor} />}
    </Frame>
  );
}

function Frame({ editor, order, children }: PropsWithChildren<{ editor: TripEditor; order: DragOrder }>): ReactElement {
  const format = useFormat();
  const name = useStore(editor.plan, (plan) => plan.trip.name);
  const subtitle = useStore(editor.plan, ({ trip, boat }) => dotted(format.day(trip.date), boat?.name));
  const isDragging = useStore(order.drag, (drag) => drag !== null);
  return (
    <Screen title={name} subtitle={subtitle} scrolls={false} footer={<TotalBar editor={editor} />}>
      {/* On iOS a scroll view takes over any vertical drag unless it is switched off. */}
      <ScrollArea
        scrollEnabled={!isDragging}

        className="flex-1"
        contentContainerClassName="gap-3 p-4 pb-8"
      >
        {children}
      </ScrollArea>
    </Screen>
  );
}
