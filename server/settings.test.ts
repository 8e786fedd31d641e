import {readFile} from 'node:fs/promises';

import {expect, it} from 'vitest';

import {parseSettings, settingsSchema} from '@veduta/server/settings';
import {weatherKitSettingsSchema} from '@veduta/server/weather/weatherKit/settings';

const DATABASE_URL = 'postgres://veduta@127.0.0.1/veduta';

it('listens on loopback and trusts no proxy by default', () => {
  const {HOST, TRUSTED_PROXIES} = parseSettings({DATABASE_URL});
  expect([HOST, TRUSTED_PROXIES]).toEqual(['127.0.0.1', undefined]);
});

it('treats an empty value as unset', () => {
  expect(parseSettings({DATABASE_URL, PORT: ''}).PORT).toBe(3000);
});

it('splits the list of trusted proxies', () => {
  expect(parseSettings({DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1'}).TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

it.each([
  [{DATABASE_URL: undefined}, 'DATABASE_URL: is required'],
  [{PORT: 'http'}, 'PORT:'],
  [{ROLE: 'both'}, 'ROLE:'],
  [{TRUSTED_PROXIES: 'true'}, 'TRUSTED_PROXIES:'],
  [{MAX_OPEN_JOBS_PER_WALLET: '0'}, 'MAX_OPEN_JOBS_PER_WALLET:'],
  [{S3_ENDPOINT: 'http://127.0.0.1:8333'}, 'S3_BUCKET: is required when S3_ENDPOINT is set'],
])('names the invalid setting in %j', (environment, expectedMessage) => {
  expect(() => parseSettings({DATABASE_URL, ...environment})).toThrow(expectedMessage);
});

it('does not print an invalid value', () => {
  expect(() => parseSettings({DATABASE_URL: 'mysql://user:secret@127.0.0.1'})).toThrow(/^Invalid settings\. DATABASE_URL: must start with postgres:\/\/\.$/);
});

it('documents every setting', async () => {
  const page = await readFile(new URL('../docs/operating.md', import.meta.url), 'utf8');
  const names = Object.keys({...settingsSchema.shape, ...weatherKitSettingsSchema.shape});
  expect(names.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});
