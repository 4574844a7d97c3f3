import type { ReactElement } from 'react';
import { classes } from '../../theme/classes';
import { useTheme } from '../../theme/useTheme';
import type { DateInputProps } from './DateField';
import { INPUT_CLASSES } from './FieldFrame';

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={classes(INPUT_CLASSES, 'min-w-0 flex-1')}
      style={{ colorScheme: useTheme().scheme }}
    />
  );
}
