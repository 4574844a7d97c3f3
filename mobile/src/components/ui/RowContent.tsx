import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent } from '../../theme/tokens';
import { IconSquare } from './Icon';
import { Text } from './Text';
import { useIsCramped } from './textRoom';

const BUTTON_WIDTH = 44;

export interface RowContentProps {
  icon: LucideIcon;
  accent: Accent;
  title: string;
  subtitle?: string | null;
}

/** Goes in a row: icon square, title, and further lines as children. Large text takes the square's place. */
export function RowContent(props: PropsWithChildren<RowContentProps & { besideButton?: boolean }>): ReactElement {
  const { icon, accent, title, subtitle, besideButton, children } = props;
  const isCramped = useIsCramped(besideButton ? BUTTON_WIDTH : 0);
  return (
    <>
      {!isCramped && <IconSquare icon={icon} accent={accent} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        {children}
      </View>
    </>
  );
}
