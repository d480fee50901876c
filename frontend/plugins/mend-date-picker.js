const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * react-native-date-picker 5.0.13 declares its iOS view manager as a module provider too, and
 * the app then fails at launch (henninghall/react-native-date-picker#924).
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (unchanged) => {
      const file = require.resolve('react-native-date-picker/package.json');
      const manifest = JSON.parse(readFileSync(file, 'utf8'));
      delete manifest.codegenConfig.ios.modulesProvider;
      // Removed first, because the file may be a link into a package manager's shared store.
      rmSync(file);
      writeFileSync(file, JSON.stringify(manifest, null, 2));
      return unchanged;
    },
  ]);
