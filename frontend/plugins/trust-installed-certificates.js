const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'network_security_config';

// Plain HTTP stays allowed for a server that runs with --plain-http, and for Metro.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * A shop's server signs its own certificate. An Android app ignores the authorities that the user
 * has installed unless it opts in; an iOS app trusts them by itself.
 */
module.exports = (config) => {
  const withRules = withDangerousMod(config, [
    'android',
    (unchanged) => {
      const folder = join(unchanged.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${NAME}.xml`), RULES);
      return unchanged;
    },
  ]);
  return withAndroidManifest(withRules, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${NAME}`;
    return manifest;
  });
};
