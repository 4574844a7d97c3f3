import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from '../../theme/classes';

const VARIANTS = {
  display: 'font-strong text-3xl',
  title: 'font-strong text-xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  detail: 'font-regular text-sm text-muted',
  caption: 'font-regular text-xs text-muted',
};

export function Text({
  variant = 'body',
  className,
  ...props
}: TextProps & { variant?: keyof typeof VARIANTS }): ReactElement {
  return <NativeText className={classes('text-ink', VARIANTS[variant], className)} {...props} />;
}
