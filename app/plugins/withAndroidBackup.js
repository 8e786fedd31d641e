const path = require('node:path');

const {AndroidConfig, withAndroidManifest, withDangerousMod, XML} = require('expo/config-plugins');

/** Returns the XML documents by resource name. Once a rule includes one file, Android backs up nothing else. */
function buildRules(filePath) {
  const rules = {include: {$: {domain: 'file', path: filePath}}};
  return {
    // Android 11 and older.
    backup_rules: {'full-backup-content': rules},
    data_extraction_rules: {'data-extraction-rules': {'cloud-backup': rules, 'device-transfer': rules}},
  };
}

/**
 * Limits Android's Auto Backup to `filePath`, relative to the app's files directory.
 * Scenes would exceed the 25 MB quota, and Android would then back up nothing at all.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{filePath: string}>}
 */
module.exports = function withAndroidBackup(config, {filePath}) {
  const configWithManifest = withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

  async function writeRules(modConfig) {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
    for (const [name, xml] of Object.entries(buildRules(filePath))) {
      await XML.writeXMLAsync({path: path.join(resourceDirectory, 'xml', `${name}.xml`), xml});
    }
    return modConfig;
  }

  return withDangerousMod(configWithManifest, ['android', writeRules]);
};
