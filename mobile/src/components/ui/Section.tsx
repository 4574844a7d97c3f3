import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Text } from './Text';
import { useIsCramped } from './textRoom';

interface Props {
  title: string;
  accent?: Accent;
  action?: { label: string; onPress(): void };
}

export function Section({ title, accent = 'blue', action, children }: PropsWithChildren<Props>): ReactElement {
  const backgroundColor = useTheme().accent(accent);
  const isCramped = useIsCramped();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className={isCramped ? 'shrink grow gap-1' : 'min-w-32 flex-1 gap-1'}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <View className="h-1 w-8 rounded-full" style={{ backgroundColor }} />
        </View>
        {action && <Button compact tone="tinted" spokenLabel={`${action.label}: ${title}`} {...action} />}
      </View>
      {children}
    </View>
  );
}
