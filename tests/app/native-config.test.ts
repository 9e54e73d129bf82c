import { execFileSync } from 'node:child_process';

import { expect, test } from '@jest/globals';
import { FORMAT_VERSION } from '@sculpt/core/project/format-version';
import type { ExportedConfig } from 'expo/config-plugins';

import appConfig from '../../packages/expo/app.config';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: 'packages/expo',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('iOS shows projects in Files and asks only for photos', () => {
  expect(infoPlist).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
    UIUserInterfaceStyle: 'Light',
  });
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android backs nothing up and asks for no permission that needs consent', () => {
  const kept = (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(kept.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('other apps can hand over a project file', () => {
  const [declared] = infoPlist.UTExportedTypeDeclarations;
  expect(declared.UTTypeTagSpecification['public.filename-extension']).toEqual(['sculpt']);
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(declared.UTTypeIdentifier);
  expect(JSON.stringify(manifest.application[0].activity[0]['intent-filter'])).toMatch(
    /action\.VIEW.*application\/octet-stream/,
  );
});

test("iOS lets the app read a file that stays in another app's folder", async () => {
  const contents = execFileSync(
    'tar',
    ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );
  const { mods } = appConfig as ExportedConfig;
  const edited = await mods!.ios!.appDelegate!({ modResults: { contents }, modRequest: {} } as never);
  expect(edited.modResults.contents).toMatch(
    /open url: URL,[^{]+\{\s+_ = url\.startAccessingSecurityScopedResource\(\)\n\s+return super/,
  );
});

test('phones and tablets turn either way', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining(['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationLandscapeLeft']),
  );
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test("the app knows core's project format", () => {
  expect(config.extra.projectFormatVersion).toBe(FORMAT_VERSION);
});
