import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { writeEmail } from '../../services/contact.service';
import { MenuRow } from './Menu';

/** Writes to whoever runs the server. */
export function OperatorRow({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={Mail}
      accent="blue"
      label={t('profile.contact')}
      detail={address}
      onPress={() => void writeEmail(address, t('common.appName'), '')}
    />
  );
}
