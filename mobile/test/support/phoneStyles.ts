import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Compiles the classes as Metro does for a phone and turns NativeWind on, which it leaves off under Jest. */
export function applyPhoneStyles() {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'src/theme/global.css'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  const compiled = cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-', '^-moz-'] });
  injectData(compiled);
  require('react-native-css-interop/dist/runtime/components');
  return compiled.rules;
}
