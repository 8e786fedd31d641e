import {generateKeyPairSync} from 'node:crypto';

import {expect, test} from 'vitest';

import {parseWeatherKitSettings} from '@veduta/server/weather/weatherKit/settings';

const IDENTIFIERS = {WEATHERKIT_TEAM_ID: 'TEAM123456', WEATHERKIT_SERVICE_ID: 'com.example.veduta', WEATHERKIT_KEY_ID: 'KEY1234567'};
const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const pem = privateKey.export({format: 'pem', type: 'pkcs8'});

test.each([
  ['PEM', pem],
  ['PEM with CRLF line endings', pem.replaceAll('\n', '\r\n')],
  ['PEM with a literal \\n', pem.replaceAll('\n', '\\n')],
  ['bare base64', privateKey.export({format: 'der', type: 'pkcs8'}).toString('base64')],
])('accepts the key as %s', (_name, text) => {
  const settings = parseWeatherKitSettings({...IDENTIFIERS, WEATHERKIT_PRIVATE_KEY: text});
  expect(settings.WEATHERKIT_PRIVATE_KEY.equals(privateKey)).toBe(true);
});

test.each([
  ['a truncated key', pem.slice(0, 120)],
  ['a key on another curve', generateKeyPairSync('ec', {namedCurve: 'P-384'}).privateKey.export({format: 'pem', type: 'pkcs8'})],
])('refuses %s with a message that names the setting and not its value', (_name, text) => {
  expect(() => parseWeatherKitSettings({...IDENTIFIERS, WEATHERKIT_PRIVATE_KEY: text})).toThrow(
    /^Invalid settings\. WEATHERKIT_PRIVATE_KEY: must be the content of the \.p8 file, a P-256 key in PKCS #8 format\.$/,
  );
});

test('names a missing setting', () => {
  expect(() => parseWeatherKitSettings({...IDENTIFIERS, WEATHERKIT_KEY_ID: '', WEATHERKIT_PRIVATE_KEY: pem})).toThrow('WEATHERKIT_KEY_ID: is required');
});
