import type { Category } from '@delta/shared/rules/sections';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../store/session.store';

/** The "register my business" action of a list. Guests are offered none. */
export function useRegisterAction(category?: Category): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('BusinessEditor', { category });
  return useUser() ? { label: t('directory.register'), onPress } : undefined;
}
