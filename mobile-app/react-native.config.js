/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseFile = ['google-services.json', 'GoogleService-Info.plist'].some((fileName) =>
  existsSync(join(__dirname, fileName)),
);
const NOT_LINKED = { platforms: { android: null, ios: null } };

// Firebase's native modules cannot be built or started without their configuration file.
module.exports = {
  dependencies: hasFirebaseFile
    ? {}
    : {
        '@react-native-firebase/app': NOT_LINKED,
        '@react-native-firebase/crashlytics': NOT_LINKED,
      },
};
