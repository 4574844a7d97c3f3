import { Ubuntu_400Regular } from '@expo-google-fonts/ubuntu/400Regular';
import { Ubuntu_700Bold } from '@expo-google-fonts/ubuntu/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { configureFonts, PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { COLUMN_WIDTH } from './tokens';
import { useTheme, type Theme } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const [fontsLoaded, fontError] = useFonts({ 'Ubuntu-Regular': Ubuntu_400Regular, 'Ubuntu-Bold': Ubuntu_700Bold });
  const variables = useMemo(() => vars(theme.colors), [theme]);
  // Importing Paper's base themes by name would pull the whole library into the bundle.
  const base = usePaperTheme();
  const paperTheme = useMemo(() => paperThemeOf(theme, base), [theme, base]);
  // Browsers swap a font in when it arrives. Phones do not, but read it from the app's own bundle.
  const canDraw = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  return (
    <View style={variables} className="flex-1">
      <StatusBar style="light" />
      <View className="flex-1 items-center bg-line">
        <View className="w-full flex-1 overflow-hidden bg-page" style={{ maxWidth: COLUMN_WIDTH }}>
          <PaperProvider theme={paperTheme}>{canDraw && children}</PaperProvider>
        </View>
      </View>
    </View>
  );
}

function paperThemeOf({ scheme, colors }: Theme, base: MD3Theme): MD3Theme {
  return {
    ...base,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: 'Ubuntu-Regular' } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors['on-primary'],
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.tint,
      onSurface: colors.ink,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.card,
      inversePrimary: colors.tint,
      backdrop: 'rgba(8, 15, 30, 0.6)',
    },
  };
}
