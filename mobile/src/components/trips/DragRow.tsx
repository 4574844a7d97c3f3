import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../ui/Icon';
import type { DragOrder } from './DragOrder';

interface Props {
  order: DragOrder;
  id: string;
}

/** A browser would otherwise scroll the page, or select text, under the finger. */
const HANDLE_STYLE = Platform.select<object>({ web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } });

export function DragRow({ order, id, children }: PropsWithChildren<Props>): ReactElement {
  const translateY = useStore(order.drag, (drag) => drag?.shifts[id] ?? 0);
  const isHeld = useStore(order.drag, (drag) => drag?.id === id);
  return (
    <View
      onLayout={({ nativeEvent }) => order.measure(id, nativeEvent.layout.height)}
      style={{ transform: [{ translateY }, { scale: isHeld ? 1.03 : 1 }], zIndex: isHeld ? 1 : 0 }}
    >
      {children}
    </View>
  );
}

/** Hidden from screen readers, which have the move buttons. */
export function DragHandle({ order, id }: Props): ReactElement {
  const handlers = useMemo(() => order.handleOf(id), [order, id]);
  return (
    <View
      aria-hidden
      testID="drag-handle"
      className="min-h-11 w-11 items-center justify-center self-stretch"
      style={HANDLE_STYLE}
      {...handlers}
    >
      <Icon icon={GripVertical} color="muted" />
    </View>
  );
}
