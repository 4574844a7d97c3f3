import { useIsFocused } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Suspense, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AccountEntry } from '../components/account/AccountEntry';
import { Screen } from '../components/ui/Screen';
import { EmptyState, Skeleton } from '../components/ui/States';
import { CrashScreen } from '../screens/emergency/CrashScreen';
import { useSession } from '../store/session.store';
import type { ScreenEntry } from './screenTable';

type Props = PropsWithChildren<{ entry: ScreenEntry<never> }>;

/** Wraps each screen: checks who may see it, covers its loading, and contains its crash. */
export function ScreenGate(props: Props): ReactElement {
  // On the web a tab that is out of sight would still take the keyboard's focus.
  const isOutOfSight = !useIsFocused() && Platform.OS === 'web';
  return (
    <View className="flex-1" style={isOutOfSight ? ({ visibility: 'hidden' } as object) : undefined}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Admitted {...props} />
      </ErrorBoundary>
    </View>
  );
}

function Admitted({ entry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { user, loaded } = useSession();
  const { access, waitsForNothing } = entry;
  const loading = (
    <Screen title={t('common.appName')}>
      <Skeleton />
    </Screen>
  );
  if (!loaded && !waitsForNothing) return loading;
  if (access !== 'public' && !user) return <AccountEntry />;
  if (access === 'moderator' && user?.role !== 'moderator') {
    return (
      <Screen title={t('common.appName')}>
        <EmptyState icon={ShieldAlert} title={t('errors.moderators_only')} />
      </Screen>
    );
  }
  // The key starts a private screen afresh for another account, so nothing typed by one shows to the next.
  return (
    <Suspense key={access === 'public' ? undefined : user?.id} fallback={loading}>
      {children}
    </Suspense>
  );
}
