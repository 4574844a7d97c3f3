import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { callPhone } from '../../services/contact.service';

export default function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('emergency.title')} subtitle={t('emergency.subtitle')}>
      <Button icon={Phone} label={`${t('emergency.coastGuard')} · 106`} onPress={() => callPhone('106')} />
    </Screen>
  );
}
