import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { HAS_MOUSE } from '../ui/pointer';
import { useTextScale } from '../ui/textScale';

const CARD_WIDTH = 160;
const WIDEST_CARD = 280;

/** A sideways row of cards that runs past the screen's padding to its edges. */
export function Carousel({ children }: PropsWithChildren): ReactElement {
  const width = Math.min(WIDEST_CARD, CARD_WIDTH * Math.max(1, useTextScale()));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={HAS_MOUSE}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-3 px-4"
    >
      {Children.map(children, (card) => (
        <View style={{ width }}>{card}</View>
      ))}
    </ScrollView>
  );
}
