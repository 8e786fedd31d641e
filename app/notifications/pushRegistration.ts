import type {Push} from '@veduta/app/notifications/push';
import type {SceneLibrary} from '@veduta/app/scenes/library';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {Storage} from '@veduta/app/storage/storage';
import {pushRegistrationSchema} from '@veduta/domain/device';

const STORAGE_KEY = 'pushRegistration';
const STORAGE_FORMAT = {version: 1, schema: pushRegistrationSchema};

export interface RegistrationDependencies extends Pick<Services, 'logger' | 'notificationCenter'> {
  preferences: PreferenceStore;
  push: Push;
  scenes: Pick<SceneLibrary, 'completePendingDeletion'>;
  storage: Storage;
}

/** The server gets a token only while the user has a notification turned on. */
async function findPushToken({logger, notificationCenter, preferences}: RegistrationDependencies): Promise<string | null> {
  const {areAlertsOn, isRainWarningOn, isReminderOn} = preferences.getState();
  try {
    return areAlertsOn || isRainWarningOn || isReminderOn ? await notificationCenter.getPushToken() : null;
  } catch (error) {
    logger.warn('Reading the push token failed', error);
    return null;
  }
}

/** Sends the language and push token unless the server already has them. Only a success is stored, so the next launch retries a failure. */
export async function updatePushRegistration(dependencies: RegistrationDependencies): Promise<void> {
  const {preferences, push, scenes, storage} = dependencies;
  const pushToken = await findPushToken(dependencies);
  const registration = await storage.readValue(STORAGE_KEY, STORAGE_FORMAT);
  const {hasOnboarded, language} = preferences.getState();
  if (!hasOnboarded || (registration?.language === language && registration.pushToken === pushToken)) {
    return;
  }

  // A purge that arrived later would clear the registration.
  await scenes.completePendingDeletion();
  await push.register(pushToken, language);
  await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, {language, pushToken});
}
