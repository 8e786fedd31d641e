import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {APP_DIRECTORY, RELEASE_API_URL, runExpo} from '@veduta/test/operations/expoProject';

let outputDirectory: string;

async function readBundle(platform: string) {
  const {fileMetadata} = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  return {code: await readFile(bundlePath, 'utf8'), sources: JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources as string[]};
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-export-'));
  // React Native ships no Hermes compiler for Linux on Arm.
  await runExpo(APP_DIRECTORY, ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory]);
});

afterAll(() => rm(outputDirectory, {recursive: true}));

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  test('holds no workspace but app and domain', async () => {
    const {sources} = await readBundle(platform);
    const directories = sources.flatMap(source => /^\/(\w+)\//.exec(source)?.[1] ?? []);
    expect(new Set(directories)).toEqual(new Set(['app', 'domain', 'node_modules']));
  });

  test('holds no test code', async () => {
    const {sources} = await readBundle(platform);
    expect(sources.filter(source => /^\/(app|domain)\/.*(testing\/|\.test\.)/.test(source))).toEqual([]);
  });

  test('holds the address from EXPO_PUBLIC_API_URL', async () => {
    const {code} = await readBundle(platform);
    expect(code.includes(RELEASE_API_URL)).toBe(true);
  });

  test('asks for each message by the id under which it was extracted', async () => {
    const {code} = await readBundle(platform);
    const bundledIds = [...code.matchAll(/\bid:"([\w+/]{6})",defaultMessage/g)].map(([, id]) => id);
    const extractedIds = Object.keys(JSON.parse(await readFile(path.join(APP_DIRECTORY, 'lang/en.json'), 'utf8')));
    expect(new Set(bundledIds)).toEqual(new Set(extractedIds));
  });
});
