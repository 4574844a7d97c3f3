import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '../../theme/classes';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';
import { useIsCramped } from './textRoom';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** The switcher of a header. */
export function PillSwitcher<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ icon: Glyph, ...option }) => {
        const selected = option.value === value;
        const color = selected ? colors.header : colors['on-header'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={classes(
              'grow flex-row items-center justify-center gap-1 rounded-control px-1.5',
              selected ? 'bg-white' : 'bg-white/15',
            )}
          >
            {Glyph && !isCramped && <Glyph size={15} color={color} aria-hidden />}
            <Text variant="label" capped style={{ color }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
