import { PROJECT_EXTENSION, PROJECT_MIME_TYPE } from '@sculpt/core/formats/project/file-type';
import { FORMAT_VERSION } from '@sculpt/core/project/format-version';
import tokens from '@sculpt/tailwind-config/tokens.json';
import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

import { version } from './package.json';

const NAME = '3D Modeling Sculpting';
const APP_ID = 'app.modelingsculpting';
const PROJECT_TYPE = `${APP_ID}.project`;

/** The models that other apps may hand over. iOS itself knows only OBJ's type. */
const MODEL_TYPES = [
  { identifier: 'public.geometry-definition-format', extension: 'obj', mimeType: 'model/obj' },
  { identifier: 'org.khronos.glb', extension: 'glb', mimeType: 'model/gltf-binary' },
  { identifier: 'org.khronos.gltf', extension: 'gltf', mimeType: 'model/gltf+json' },
];
const OPENED_MIME_TYPES = [
  PROJECT_MIME_TYPE,
  ...MODEL_TYPES.map(({ mimeType }) => mimeType),
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: NAME,
  slug: 'modeling-sculpting',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: tokens.colors.surface,
  icon: '../../assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: PROJECT_TYPE,
          UTTypeDescription: 'Sculpting project',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': [PROJECT_EXTENSION.slice(1)],
            'public.mime-type': [PROJECT_MIME_TYPE],
          },
        },
      ],
      UTImportedTypeDeclarations: MODEL_TYPES.map(({ identifier, extension, mimeType }) => ({
        UTTypeIdentifier: identifier,
        UTTypeConformsTo: ['public.data', 'public.3d-content'],
        UTTypeTagSpecification: { 'public.filename-extension': [extension], 'public.mime-type': [mimeType] },
      })),
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Sculpting project',
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [PROJECT_TYPE],
        },
        {
          CFBundleTypeName: '3D model',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: MODEL_TYPES.map(({ identifier }) => identifier),
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    // A backup would upload the user's projects.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: '../../assets/adaptive-icon.png',
      backgroundColor: tokens.colors.accent,
    },
    // Android knows no type for the extension, so a project usually arrives as plain bytes.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENED_MIME_TYPES.map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
    // The system's pickers grant access to what is picked, so storage needs no permission.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: '../../assets/favicon.png' },
  extra: { projectFormatVersion: FORMAT_VERSION },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a picture to use as a texture or a reference.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

const OPEN_URL = 'return super.application(app, open: url';

// iOS lends a file from another app's folder through its URL object, of which JavaScript gets only the text.
export default withAppDelegate(config, (mod) => {
  const { contents } = mod.modResults;
  if (!contents.includes(OPEN_URL)) throw new Error('AppDelegate no longer opens URLs as expected.');
  if (!contents.includes('startAccessingSecurityScopedResource'))
    mod.modResults.contents = contents.replace(
      OPEN_URL,
      '_ = url.startAccessingSecurityScopedResource()\n    $&',
    );
  return mod;
});
