import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classes } from '../../theme/classes';

/** Everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={classes('min-h-11 min-w-11 active:opacity-70', disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
