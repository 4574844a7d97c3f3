import { createContext, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';

/** Room for a field's label above it, and for its error below. */
const FIELD_MARGIN = 32;

/** Stops the scrolling around the caller, and lets it go again. */
export const HoldScrolling = createContext<(isHeld: boolean) => void>(() => {});

/** A vertical scroll view that may hold fields and maps. */
export function ScrollArea({ scrollEnabled = true, ...props }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [isHeld, setHeld] = useState(false);

  // The keyboard shortens the area after the field has taken the focus, and iOS then leaves the field where it is.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top - FIELD_MARGIN, top + height + FIELD_MARGIN - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }
  const onPhones: ScrollViewProps = {
    innerViewRef: content as RefObject<View>,
    onLayout: revealFocusedField,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
  };

  return (
    <HoldScrolling value={setHeld}>
      <ScrollView
        ref={scroller}
        scrollEnabled={scrollEnabled && !isHeld}
        keyboardShouldPersistTaps="handled"
        {...(Platform.OS !== 'web' && onPhones)}
        {...props}
      />
    </HoldScrolling>
  );
}
