const APP_ID = 'app.pdfreaderconverter';

/** Google Play may refuse all-files access; `PDFRC_ALL_FILES=0` builds without it. */
const allFilesAccess = process.env.PDFRC_ALL_FILES !== '0';

module.exports = {
  name: 'PDF Reader Converter',
  slug: 'pdf-reader-converter',
  scheme: 'pdfrc',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: allFilesAccess ? ['android.permission.MANAGE_EXTERNAL_STORAGE'] : [],
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  extra: { allFilesAccess, serverUrl: process.env.PDFRC_SERVER_URL ?? '' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera photographs the pages that you scan.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'The photos that you pick become pages of a PDF.', microphonePermission: false },
    ],
    './plugins/with-legacy-storage',
  ],
};
