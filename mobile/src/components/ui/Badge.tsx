import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '../../theme/classes';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { box: 'bg-tint', text: 'text-primary', ink: 'primary' },
  neutral: { box: 'bg-line', text: 'text-ink', ink: 'ink' },
  success: { box: 'bg-success-tint', text: 'text-success', ink: 'success' },
  warning: { box: 'bg-warning-tint', text: 'text-warning', ink: 'warning' },
  danger: { box: 'bg-danger-tint', text: 'text-danger', ink: 'danger' },
} as const;
export type Tone = keyof typeof TONES;

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={classes('max-w-full self-start rounded-full px-2 py-0.5', TONES[tone].box)}>
      <Text variant="label" className={classes('text-xs', TONES[tone].text)}>
        {label}
      </Text>
    </View>
  );
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A sentence that needs attention, with room for an action as children. */
export function Notice({ message, tone = 'info', icon, children }: PropsWithChildren<NoticeProps>): ReactElement {
  const { box, text, ink } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={classes('flex-row flex-wrap items-center gap-2 rounded-control p-3', box)}
    >
      {icon && <Icon icon={icon} color={ink} size={18} />}
      <Text variant="detail" className={classes('min-w-40 flex-1', text)}>
        {message}
      </Text>
      {children}
    </View>
  );
}
