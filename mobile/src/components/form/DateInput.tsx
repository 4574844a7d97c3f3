import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { classes } from '../../theme/classes';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { DateInputProps } from './DateField';
import { INPUT_CLASSES } from './FieldFrame';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The system's picker. Days go in and out in the device's own zone, never through UTC, which would shift them. */
export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { scheme } = useTheme();
  const [spun, setSpun] = useState<Date>();
  const choose = (date: Date): void => {
    setSpun(undefined);
    onChange(dayjs(date).format(PATTERNS[mode]));
  };
  const open = (): void => {
    const current = value ? dayjs(mode === 'date' ? `${value}T12:00` : `2027-01-01T${value}`).toDate() : new Date();
    if (Platform.OS === 'ios') setSpun(current);
    else
      DateTimePickerAndroid.open({
        mode,
        value: current,
        is24Hour: true,
        onValueChange: (_event, date) => choose(date),
      });
  };
  const shown = value
    ? mode === 'date'
      ? format.day(value)
      : value
    : t(mode === 'date' ? 'common.chooseDate' : 'common.chooseTime');
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        className={classes(INPUT_CLASSES, 'flex-1 justify-center')}
      >
        <Text className={value ? undefined : 'text-muted'}>{shown}</Text>
      </Touchable>
      {spun && (
        <Sheet
          title={label}
          onClose={() => setSpun(undefined)}
          footer={<Button label={t('common.done')} onPress={() => choose(spun)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={spun}
            locale={format.language}
            themeVariant={scheme}
            onValueChange={(_event, date) => setSpun(date)}
          />
        </Sheet>
      )}
    </>
  );
}
