// Prints global.css as NativeWind compiles it for the platform in NATIVEWIND_OS, in JSON.
const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const tailwindArguments = [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'];
const css = execFileSync(process.execPath, tailwindArguments, { stdio: 'pipe' });

process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })));
