import {readFile} from 'node:fs/promises';
import {isBuiltin} from 'node:module';
import path from 'node:path';

import {build, type Metafile, type Plugin} from 'esbuild';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

const BUNDLED_WORKSPACES = ['domain', 'atlas', 'painter', 'server'];
const TEST_CODE_PATTERN = /\/testing\/|\.test\.ts$/;
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

/** esbuild's own `packages: 'external'` would also leave out the workspaces, which are TypeScript. */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup: builder => builder.onResolve({filter: /^[^./]/}, ({path: specifier}) => (specifier.startsWith('@veduta/') ? undefined : {external: true})),
};

function checkInputs(metafile: Metafile): void {
  const forbiddenPaths = Object.keys(metafile.inputs).filter(inputPath => !BUNDLED_WORKSPACES.includes(inputPath.split('/')[0]) || TEST_CODE_PATTERN.test(inputPath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The server bundle contains dev or test code: ${forbiddenPaths.join(', ')}`);
  }
}

/** Returns the packages that the bundle imports, each at the version that the importing workspace declares. */
async function listDependencies(metafile: Metafile): Promise<Record<string, string>> {
  const versions: Record<string, string> = {};
  for (const [inputPath, {imports}] of Object.entries(metafile.inputs)) {
    const manifestPath = path.join(REPOSITORY_DIRECTORY, inputPath.split('/')[0], 'package.json');
    const {dependencies} = JSON.parse(await readFile(manifestPath, 'utf8')) as {dependencies: Record<string, string>};
    for (const {path: specifier, external} of imports) {
      const packageName = PACKAGE_NAME_PATTERN.exec(specifier)?.[0];
      if (!external || !packageName || isBuiltin(specifier) || specifier === '<runtime>') {
        continue;
      }
      if (!(packageName in dependencies)) {
        throw new Error(`${inputPath} imports ${packageName}, which is not in the dependencies of its workspace.`);
      }
      versions[packageName] = dependencies[packageName];
    }
  }
  return versions;
}

/** Bundles the workspaces' code into `outputDirectory`, and returns the npm packages that the bundle needs. */
export async function bundleServer(entryPath: string, outputDirectory: string): Promise<Record<string, string>> {
  const {metafile} = await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: [path.join(REPOSITORY_DIRECTORY, entryPath)],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    plugins: [externalPackagesPlugin],
  });
  checkInputs(metafile);
  return listDependencies(metafile);
}
