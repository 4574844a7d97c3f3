import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Accent } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../ui/Card';
import { Icon, IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Rows in one card, with a line between them. */
export function Menu({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="gap-0 px-0 py-1">
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key}>
          {index > 0 && <View className="mx-3 border-t border-line" />}
          {row}
        </View>
      ))}
    </Card>
  );
}

interface RowProps {
  icon: LucideIcon;
  accent: Accent;
  label: string;
  detail?: string;
  busy?: boolean;
  onPress(): void;
}

export function MenuRow({ icon, accent, label, detail, busy, onPress }: RowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} disabled={busy} className="flex-row items-center gap-3 px-3 py-2">
      <IconSquare icon={icon} accent={accent} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {busy ? <ActivityIndicator color={colors.primary} aria-hidden /> : <Icon icon={ChevronRight} color="muted" />}
    </Touchable>
  );
}
