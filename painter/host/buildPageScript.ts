import {createRequire} from 'node:module';

import {build} from 'esbuild';
import {glsl} from 'esbuild-plugin-glsl';

import {PAGE_GLOBAL_NAME} from '@veduta/painter/protocol/pageApi';

/** Bundles the page, with its shaders and fonts, into one script. The release build calls this once and ships the result. */
export async function buildPageScript(): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [createRequire(import.meta.url).resolve('@veduta/painter/page/main.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: PAGE_GLOBAL_NAME,
    plugins: [glsl()],
    loader: {'.ttf': 'binary', '.woff2': 'binary'},
    logLevel: 'silent',
  });
  return outputFiles[0].text;
}
