import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeText } from '../../i18n/errorText';
import { Checkbox } from '../form/ChoiceField';
import { useFormField } from '../form/FieldFrame';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function TermsField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { value, onChange, error } = useFormField<boolean>(name);
  return (
    <View className="gap-1">
      <Checkbox label={t('account.acceptance')} value={value} onChange={onChange} />
      {error ? (
        <Text variant="detail" role="alert" className="text-danger">
          {codeText(error)}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap justify-center">
        <Button compact tone="plain" label={t('legal.terms.title')} onPress={() => navigate('Terms')} />
        <Button compact tone="plain" label={t('legal.privacy.title')} onPress={() => navigate('Privacy')} />
      </View>
    </View>
  );
}
