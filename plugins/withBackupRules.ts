import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage's database and the `ImageStore` directory. Android backs up the whole set or none of it. */
const INCLUDE_RULES = `
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-journal" />
    <include domain="database" path="RKStorage-wal" />
    <include domain="file" path="images" />
`;

const RESOURCE_FILES = {
  // Android 11 and earlier.
  'togs_backup_rules.xml': `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
  'togs_data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULES}  </cloud-backup>
  <device-transfer>${INCLUDE_RULES}  </device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const [fileName, xml] of Object.entries(RESOURCE_FILES)) {
        writeFileSync(path.join(directory, fileName), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modConfig;
    },
  ]);

const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/togs_backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/togs_data_extraction_rules';
    return modConfig;
  });

export default withBackupRules;
