import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** A sideways row of cards that runs past the screen's padding to its edges. */
export function Carousel({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-3 px-4"
    >
      {children}
    </ScrollView>
  );
}
