import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import type { Option } from '../ui/PillSwitcher';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, useFormField, type FrameProps } from './FieldFrame';

type ChoiceProps<Value> = FrameProps & { options: readonly Option<Value>[] };

/** One of a few, as wrapping chips. */
export function Choice<Value>(
  props: ChoiceProps<Value> & { value: Value; onChange(value: Value): void },
): ReactElement {
  const { options, value, onChange, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function ChoiceField<Value>({ name, ...props }: ChoiceProps<Value> & { name: string }): ReactElement {
  return <Choice {...props} {...useFormField<Value>(name)} />;
}

export function Checkbox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <Icon icon={value ? SquareCheck : Square} color={value ? 'primary' : 'muted'} size={26} />
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}

export function CheckboxField({ name, label }: { name: string; label: string }): ReactElement {
  return <Checkbox label={label} {...useFormField<boolean>(name)} />;
}
