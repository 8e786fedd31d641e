import {createPrivateKey, type KeyObject} from 'node:crypto';

import {z} from 'zod';

import {parseEnvironment} from '@veduta/server/settings';

/** Matches everything around a key's base64 body: PEM labels, whitespace, and the literal `\n` of a one-line paste. */
const PEM_FRAMING = /-----[A-Z ]+-----|\\[nr]|\s/g;

function parsePrivateKey(text: string): KeyObject | null {
  try {
    const key = createPrivateKey({key: Buffer.from(text.replace(PEM_FRAMING, ''), 'base64'), format: 'der', type: 'pkcs8'});
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const privateKeySchema = z.string('is required').transform((text, context) => {
  const key = parsePrivateKey(text);
  if (key) return key;
  context.addIssue({code: 'custom', message: 'must be the content of the .p8 file, a P-256 key in PKCS #8 format'});
  return z.NEVER;
});

const identifierSchema = z.string('is required').trim().min(1, 'is required');

export const weatherKitSettingsSchema = z.object({
  WEATHERKIT_TEAM_ID: identifierSchema,
  WEATHERKIT_SERVICE_ID: identifierSchema,
  WEATHERKIT_KEY_ID: identifierSchema,
  WEATHERKIT_PRIVATE_KEY: privateKeySchema,
  WEATHERKIT_URL: z.url({protocol: /^https?$/}).default('https://weatherkit.apple.com'),
});
export type WeatherKitSettings = z.infer<typeof weatherKitSettingsSchema>;

export function parseWeatherKitSettings(environment: Record<string, string | undefined>): WeatherKitSettings {
  return parseEnvironment(weatherKitSettingsSchema, environment);
}
