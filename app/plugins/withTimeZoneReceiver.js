const {mkdir, writeFile} = require('node:fs/promises');
const path = require('node:path');

const {AndroidConfig, withAndroidManifest, withDangerousMod} = require('expo/config-plugins');

const CLASS_NAME = 'TimeZoneReceiver';

const RECEIVER = {
  $: {'android:name': `.${CLASS_NAME}`, 'android:exported': 'false'},
  'intent-filter': [{action: [{$: {'android:name': 'android.intent.action.TIMEZONE_CHANGED'}}]}],
};

function buildSource(packageName) {
  return `package ${packageName}

import android.content.Context
import android.content.Intent
import expo.modules.notifications.service.NotificationsService

class ${CLASS_NAME} : NotificationsService() {
  override fun handleIntent(context: Context, intent: Intent) {
    onSetupScheduledNotifications(context, intent)
  }
}
`;
}

/**
 * Sets the alarms of scheduled notifications again when the phone's time zone changes, as expo-notifications does after a reboot.
 * An alarm is an instant, so a wall-clock trigger would otherwise fire at its time in the old zone. It needs no JavaScript or network.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withTimeZoneReceiver(config) {
  const configWithManifest = withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(receiver => receiver.$['android:name'] !== RECEIVER.$['android:name']);
    application.receiver = [...otherReceivers, RECEIVER];
    return modConfig;
  });

  async function writeSource(modConfig) {
    const packageName = modConfig.android.package;
    const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/java', ...packageName.split('.'));
    await mkdir(sourceDirectory, {recursive: true});
    await writeFile(path.join(sourceDirectory, `${CLASS_NAME}.kt`), buildSource(packageName));
    return modConfig;
  }

  return withDangerousMod(configWithManifest, ['android', writeSource]);
};
