import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Holds rows of chips above a `List`. It overlaps the list's padding, so that cards pass under a margin. */
export function PinnedChips({ children }: PropsWithChildren): ReactElement {
  return <View className="z-[1] -mb-2 gap-2 bg-page pb-2 pt-3">{children}</View>;
}
