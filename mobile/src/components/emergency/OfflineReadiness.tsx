import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../store/catalog.store';
import { useInstallation } from '../../store/installation.store';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Text } from '../ui/Text';

/** Says whether this device will work with no signal, or why not. */
export function OfflineReadiness(): ReactElement {
  const { t } = useTranslation();
  const { app, persistent, takeUpRelease, addToHomeScreen } = useInstallation();
  const { version, unsaved } = useCatalog();
  const obstacle = app !== 'stored' ? app : !version ? 'no_catalog' : unsaved ? 'no_room' : null;
  return (
    <RowCard
      icon={obstacle ? CloudAlert : CloudCheck}
      accent={obstacle ? 'amber' : 'green'}
      title={t(obstacle ? 'offline.notReady' : 'offline.ready')}
      subtitle={obstacle ? t(`offline.obstacle.${obstacle}`) : t('offline.kept')}
      footer={
        (takeUpRelease ?? addToHomeScreen) && (
          <>
            {takeUpRelease && (
              <Button compact tone="tinted" icon={RefreshCw} label={t('offline.updateNow')} onPress={takeUpRelease} />
            )}
            {addToHomeScreen && (
              <Button compact tone="tinted" icon={Download} label={t('offline.install')} onPress={addToHomeScreen} />
            )}
          </>
        )
      }
    >
      {!obstacle && !persistent && <Text variant="caption">{t('offline.notPersistent')}</Text>}
    </RowCard>
  );
}
