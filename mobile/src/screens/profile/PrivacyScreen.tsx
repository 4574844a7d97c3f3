import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '../../components/account/LegalPage';
import { Button } from '../../components/ui/Button';

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <LegalPage page="privacy">
      <Button tone="tinted" label={t('deletion.title')} onPress={() => navigate('DeleteAccount')} />
    </LegalPage>
  );
}
