import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '../../theme/classes';
import type { Accent } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export function Card({
  accent,
  className,
  children,
}: PropsWithChildren<{ accent?: Accent; className?: string }>): ReactElement {
  const theme = useTheme();
  return (
    <View
      className={classes('gap-3 rounded-panel bg-card p-4', className)}
      style={accent && { borderLeftWidth: 5, borderLeftColor: theme.accent(accent) }}
    >
      {children}
    </View>
  );
}

interface RowProps extends RowContentProps {
  onPress?(): void;
  /** Beside the tappable part, so it may be a button of its own. */
  trailing?: ReactNode;
  /** Under the tappable part, likewise. */
  footer?: ReactNode;
}

/** The card of most lists: coloured edge, icon square, title, and further lines as children. */
export function RowCard({ onPress, trailing, footer, ...content }: PropsWithChildren<RowProps>): ReactElement {
  const Body = onPress ? Touchable : View;
  return (
    <Card accent={content.accent} className="gap-0 p-0">
      <View className="flex-row items-center">
        <Body {...(onPress && { onPress: () => onPress() })} className="flex-1 flex-row items-center gap-3 p-3">
          <RowContent {...content} besideButton={Boolean(trailing)} />
        </Body>
        {trailing ? <View className="pr-3">{trailing}</View> : null}
      </View>
      {footer ? <View className="gap-2 px-3 pb-3">{footer}</View> : null}
    </Card>
  );
}
