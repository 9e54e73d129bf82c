// Metro compiles the classes for a phone, and jest does not. This does it in the same way.
import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';

import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
  cwd: 'packages/expo',
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  stdio: 'pipe',
});

injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
