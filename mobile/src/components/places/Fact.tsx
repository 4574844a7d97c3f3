import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** An icon and a few words: a line of the detail, or with `small` a tag on a card. */
export function Fact({ icon, text, small }: { icon: LucideIcon; text: string; small?: boolean }): ReactElement {
  return (
    <View className={small ? 'max-w-full flex-row items-center gap-1' : 'max-w-full flex-row items-center gap-2'}>
      <Icon icon={icon} size={small ? 14 : 18} color={small ? 'muted' : 'primary'} />
      <Text variant={small ? 'caption' : 'body'} className="shrink">
        {text}
      </Text>
    </View>
  );
}
