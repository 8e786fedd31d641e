import {execFile} from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

import {GAZETTEER_PATH} from '@veduta/atlas/loadAtlas';
import {buildPageScript} from '@veduta/painter/host/buildPageScript';
import {MIGRATIONS_DIRECTORY} from '@veduta/server/database/migrate';
import {getReleaseAssetPaths} from '@veduta/server/releaseAssets';
import {bundleServer, REPOSITORY_DIRECTORY} from '@veduta/server/scripts/bundle';

const RELEASE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/dist');

async function writeAssets(): Promise<void> {
  const {gazetteerPath, pageScriptPath} = getReleaseAssetPaths(RELEASE_DIRECTORY);
  await fs.cp(MIGRATIONS_DIRECTORY, path.join(RELEASE_DIRECTORY, 'migrations'), {recursive: true});
  await fs.cp(GAZETTEER_PATH, gazetteerPath);
  await fs.writeFile(pageScriptPath, await buildPageScript());
}

async function writePackageFiles(dependencies: Record<string, string>): Promise<void> {
  const {version, engines, overrides} = JSON.parse(await fs.readFile(path.join(REPOSITORY_DIRECTORY, 'package.json'), 'utf8')) as Record<string, unknown>;
  const scripts = {start: 'node --enable-source-maps lib/main.js'};
  const manifest = {name: 'veduta-server', version, private: true, type: 'module', engines, scripts, dependencies, overrides};
  await fs.writeFile(path.join(RELEASE_DIRECTORY, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);

  // npm prunes the repository's lockfile to these dependencies, so a release installs the versions that were tested.
  await fs.cp(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), path.join(RELEASE_DIRECTORY, 'package-lock.json'));
  await promisify(execFile)('npm', ['install', '--package-lock-only', '--prefer-offline', '--no-audit', '--no-fund', '--prefix', RELEASE_DIRECTORY], {cwd: RELEASE_DIRECTORY});
}

await fs.rm(RELEASE_DIRECTORY, {recursive: true, force: true});
await writePackageFiles(await bundleServer('server/main.ts', path.join(RELEASE_DIRECTORY, 'lib')));
await writeAssets();
process.stdout.write(`The release server is in ${path.relative(REPOSITORY_DIRECTORY, RELEASE_DIRECTORY)}.\n`);
