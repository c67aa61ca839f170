const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Requested by Expo's project template or by a library, and unused in a release build. */
const REMOVED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Declared by expo-camera. It makes Google Play download a barcode scanner. */
const ML_KIT_METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

function createRemoval(name) {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

/**
 * Writes the manifest that Gradle merges into release builds only. `android.blockedPermissions`
 * would also apply to debug builds, which need the network to reach Metro.
 */
module.exports = function withReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': REMOVED_PERMISSIONS.map(createRemoval),
            application: [{ 'meta-data': [createRemoval(ML_KIT_METADATA_NAME)] }],
          },
        },
      );
      return modConfig;
    },
  ]);
};
