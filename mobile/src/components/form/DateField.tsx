import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { DateInput } from './DateInput';
import { FieldFrame, useFormField, type FrameProps } from './FieldFrame';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, or empty. */
  value: string;
  onChange(value: string): void;
}

type Props = FrameProps & { mode?: DateInputProps['mode']; optional?: boolean };

export function DateBox({
  mode = 'date',
  optional,
  value,
  onChange,
  ...frame
}: Props & Pick<DateInputProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <View className="flex-row items-center gap-2">
        <DateInput label={frame.label} {...{ mode, value, onChange }} />
        {optional && value ? (
          <IconButton icon={X} label={`${t('common.clear')}: ${frame.label}`} onPress={() => onChange('')} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

export function DateField({ name, ...props }: Props & { name: string }): ReactElement {
  return <DateBox {...props} {...useFormField<string>(name)} />;
}
