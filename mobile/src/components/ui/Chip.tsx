import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { classes } from '../../theme/classes';
import { Icon } from './Icon';
import { HAS_MOUSE } from './pointer';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** `radio` for one of several, `checkbox` for a switchable filter, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  icon?: LucideIcon;
  /** Shows a cross: tapping takes it away. */
  removable?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  selected = false,
  icon,
  removable,
  spokenLabel,
}: Props): ReactElement {
  const color = selected ? 'on-primary' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={classes(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1',
        selected ? 'border-primary bg-primary' : 'border-line bg-card',
      )}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" className={classes('shrink', selected && 'text-on-primary')}>
        {label}
      </Text>
      {removable && <Icon icon={X} color={color} size={16} />}
    </Touchable>
  );
}

/** One scrolling line of chips that runs to the screen's edges. */
export function ChipRow({ children, className }: PropsWithChildren<{ className?: string }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={HAS_MOUSE}
      keyboardShouldPersistTaps="handled"
      className={classes('shrink-0 grow-0', className)}
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
