const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALE_DIRECTORY = path.join(__dirname, 'src/locales');

/** The languages whose tag on the phone differs from the name of their file. */
const NATIVE_LANGUAGE_TAGS = { zh: 'zh-Hans' };

/** By native language tag. */
function readCameraPermissionTexts() {
  const files = readdirSync(LOCALE_DIRECTORY).map((fileName) => path.parse(fileName));
  return Object.fromEntries(
    files
      .filter(({ ext }) => ext === '.json')
      .map(({ name, base }) => [
        NATIVE_LANGUAGE_TAGS[name] ?? name,
        require(path.join(LOCALE_DIRECTORY, base)).native.cameraPermission,
      ]),
  );
}

/** Adds to app.json the settings that follow from the locale files. */
module.exports = ({ config }) => {
  const permissionTexts = readCameraPermissionTexts();
  const locales = Object.entries(permissionTexts).map(([languageTag, text]) => [
    languageTag,
    // Expo writes the text into InfoPlist.strings without escaping it.
    { ios: { NSCameraUsageDescription: text.replaceAll('"', '\\"') } },
  ]);
  const cameraOptions = {
    cameraPermission: permissionTexts.en,
    microphonePermission: false,
    recordAudioAndroid: false,
    barcodeScannerEnabled: false,
  };
  return {
    ...config,
    locales: Object.fromEntries(locales),
    plugins: [
      ...config.plugins,
      ['expo-camera', cameraOptions],
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ],
  };
};
