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

type Variant = keyof typeof VARIANTS;

/** Browsers ignore `maxFontSizeMultiplier`, so the same ceiling is written out for them. */
const WEB_CEILINGS: Record<Variant, string> = {
  display: 'web:text-[min(1.875rem,39px)] web:leading-[1.2]',
  title: 'web:text-[min(1.25rem,26px)] web:leading-[1.4]',
  heading: 'web:text-[min(1.125rem,23px)] web:leading-[1.55]',
  strong: 'web:text-[min(1rem,21px)] web:leading-[1.5]',
  body: 'web:text-[min(1rem,21px)] web:leading-[1.5]',
  label: 'web:text-[min(0.875rem,18px)] web:leading-[1.43]',
  detail: 'web:text-[min(0.875rem,18px)] web:leading-[1.43]',
  caption: 'web:text-[min(0.75rem,16px)] web:leading-[1.34]',
};

interface Props extends TextProps {
  variant?: Variant;
  /** Grows only a little with the user's text size: for bars and tiles, where more would split words. */
  capped?: boolean;
}

export function Text({ variant = 'body', capped, className, ...props }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={capped ? 1.3 : undefined}
      className={classes('text-ink', VARIANTS[variant], capped && WEB_CEILINGS[variant], className)}
      {...props}
    />
  );
}
