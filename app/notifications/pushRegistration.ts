import type {Runtime} from '@veduta/app/runtime/runtime';
import {pushRegistrationSchema} from '@veduta/domain/device';

const STORAGE_KEY = 'pushRegistration';
const STORAGE_FORMAT = {version: 1, schema: pushRegistrationSchema};

/** The server gets a token only while the user has a notification turned on. */
async function findPushToken({logger, notificationCenter, preferences}: Runtime): Promise<string | null> {
  const {areAlertsOn, isReminderOn} = preferences.getState();
  try {
    return areAlertsOn || isReminderOn ? await notificationCenter.getPushToken() : null;
  } catch (error) {
    logger.warn('Reading the push token failed', error);
    return null;
  }
}

/** Sends the language and push token unless the server already has them. Only a success is stored, so the next launch retries a failure. */
export async function updatePushRegistration(runtime: Runtime): Promise<void> {
  const {preferences, push, scenes, storage} = runtime;
  const pushToken = await findPushToken(runtime);
  const registration = await storage.readValue(STORAGE_KEY, STORAGE_FORMAT);
  const {hasOnboarded, language} = preferences.getState();
  if (!hasOnboarded || (registration?.language === language && registration.pushToken === pushToken)) {
    return;
  }

  // A purge that arrived later would clear the registration.
  await scenes.completePendingPurge();
  await push.register(pushToken, language);
  await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, {language, pushToken});
}
