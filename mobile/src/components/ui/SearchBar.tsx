import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';

type Props = TextInputProps & { label: string; value: string; onChangeText(text: string): void };

export function SearchBar({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="min-h-12 flex-row items-center rounded-control border border-line bg-card pl-3 web:focus-within:border-aqua web:focus-within:ring-2 web:focus-within:ring-aqua">
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={100}
        maxFontSizeMultiplier={1.3}
        className="min-h-12 min-w-0 flex-1 rounded-control px-2 font-regular text-[1rem] text-ink web:text-[min(1rem,21px)] web:leading-[1.5] web:outline-none"
        {...input}
      />
      {input.value ? (
        <IconButton tone="plain" icon={X} label={t('common.clear')} onPress={() => input.onChangeText('')} />
      ) : null}
    </View>
  );
}
