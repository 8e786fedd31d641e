import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';

import {type Command, InvalidArgumentError} from 'commander';

import {buildPageScript} from '@veduta/painter/host/buildPageScript';
import {type ChromiumPainter, createChromiumPainter} from '@veduta/painter/host/chromiumPainter';
import {ChromiumNotFoundError} from '@veduta/painter/host/findChromium';

/** Parses the command line and runs the command. An error that the user can fix is printed as one line. */
export async function runCommand(command: Command): Promise<void> {
  try {
    await command.parseAsync();
  } catch (error) {
    if (error instanceof ChromiumNotFoundError || error instanceof InvalidArgumentError) command.error(error.message);
    throw error;
  }
}

export async function runWithPainter<Result>(scale: number, callback: (painter: ChromiumPainter, signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const painter = await createChromiumPainter({pageScript: await buildPageScript(), chromiumPath: process.env.CHROMIUM_PATH, scale});
  try {
    return await callback(painter, new AbortController().signal);
  } finally {
    await painter.close();
  }
}

export async function writeOutput(path: string, contents: Uint8Array): Promise<void> {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, contents);
  process.stdout.write(`Wrote ${path}\n`);
}
