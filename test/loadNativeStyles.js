import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';
// NativeWind registers its components on a phone, and leaves that to the test under Jest.
import 'react-native-css-interop/dist/runtime/components';

/** Makes each `className` resolve to the styles that it has on a phone. */
export function loadNativeStyles() {
  // Tailwind and the compiler need Node's module resolution, which the native preset replaces.
  const json = execFileSync(process.execPath, ['scripts/printNativeStyles.js'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  });
  StyleSheet.registerCompiled(JSON.parse(json));
}
