import { NavigationContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContext, useState, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyCall } from '../../components/emergency/EmergencyCall';
import { EmergencySheet } from '../../components/emergency/EmergencySheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/States';
import { emergencyContacts } from '../../store/emergency.store';
import { useInstallation } from '../../store/installation.store';

/** Takes the place of a screen that crashed, or of the whole navigator, so it draws the emergency sheet itself. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const { top, bottom } = useSafeAreaInsets();
  const [coastGuard] = emergencyContacts.useValue();
  // A page left open across a release can no longer load its own screens; only the new release helps.
  const takeUpRelease = useInstallation((installation) => installation.takeUpRelease);
  const [showsSheet, setShowsSheet] = useState(false);
  if (showsSheet) return <EmergencySheet onClose={() => setShowsSheet(false)} />;
  return (
    <ScrollView
      className="flex-1 bg-page"
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerClassName="grow justify-center gap-4 p-4"
    >
      <EmptyState
        icon={CircleAlert}
        title={t('emergency.crashed')}
        message={t('emergency.stillWorks')}
        action={{ label: t('common.retry'), onPress: takeUpRelease ?? resetErrorBoundary }}
      />
      {coastGuard && <EmergencyCall isFirst contact={coastGuard} />}
      <Button tone="destructive" icon={LifeBuoy} label={t('common.emergency')} onPress={() => setShowsSheet(true)} />
      {navigation?.canGoBack() && <Button tone="plain" label={t('common.back')} onPress={() => navigation.goBack()} />}
    </ScrollView>
  );
}
