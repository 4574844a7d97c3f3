import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '../../components/account/LegalPage';
import { Text } from '../../components/ui/Text';
import { serverConfig } from '../../store/serverConfig.store';

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const { mapAttribution } = serverConfig.useValue();
  return (
    <LegalPage page="credits">
      {mapAttribution && <Text variant="detail">{t('legal.credits.tiles', { credit: mapAttribution })}</Text>}
    </LegalPage>
  );
}
