import './src/theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './src/components/ui/ConfirmHost';
import { ToastHost } from './src/components/ui/ToastHost';
import './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashScreen } from './src/screens/emergency/CrashScreen';
import { queryClient } from './src/services/queryClient';
import { startBackgroundWork } from './src/services/startup';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App(): ReactElement {
  useEffect(() => startBackgroundWork(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AppNavigator />
          </ErrorBoundary>
          <ConfirmHost />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
