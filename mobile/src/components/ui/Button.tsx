import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { classes } from '../../theme/classes';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: { box: 'bg-primary', ink: 'on-primary' },
  tinted: { box: 'bg-tint', ink: 'primary' },
  plain: { box: '', ink: 'primary' },
  dashed: { box: 'border border-dashed border-outline', ink: 'primary' },
  destructive: { box: 'bg-danger-tint', ink: 'danger' },
  /** On a header. */
  glass: { box: 'bg-white/20', ink: 'on-header' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

interface LabelledProps extends Props {
  compact?: boolean;
  /** For one that stays over the content, which a large label would hide. */
  capped?: boolean;
  spokenLabel?: string;
}

export function Button(props: LabelledProps): ReactElement {
  const { label, onPress, icon, tone = 'primary', compact, capped, busy, disabled, spokenLabel, className } = props;
  const { box, ink } = TONES[tone];
  const color = useTheme().colors[ink];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel}
      className={classes(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        compact ? 'px-3' : 'min-h-12 px-4',
        box,
        className,
      )}
    >
      {busy ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon icon={icon} color={ink} size={18} />}
      <Text variant={compact ? 'label' : 'strong'} capped={capped} className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read aloud, not shown. */
export function IconButton(props: Props & { icon: LucideIcon; filled?: boolean }): ReactElement {
  const { label, onPress, icon, tone = 'tinted', filled, busy, disabled, className } = props;
  const { box, ink } = TONES[tone];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      className={classes(
        'h-11 w-11 items-center justify-center',
        tone === 'glass' ? 'rounded-control' : 'rounded-full',
        box,
        className,
      )}
    >
      <Icon icon={icon} color={ink} filled={filled} />
    </Touchable>
  );
}

/** A list's create action. `List` leaves room for it under its last row. */
export function FloatingButton(props: Pick<Props, 'label' | 'onPress' | 'icon'>): ReactElement {
  return (
    <Button
      {...props}
      capped
      className="absolute bottom-4 right-4 min-h-14 rounded-panel px-5 shadow-lg shadow-black/30"
    />
  );
}
