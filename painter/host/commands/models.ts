import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';

import {Command, InvalidArgumentError} from 'commander';

import {drawModelSheet, type ModelTile} from '@veduta/painter/host/modelSheet/modelSheet';
import {PREVIEW_VIEWS} from '@veduta/painter/host/modelSheet/preview';
import {listCatalogEntries} from '@veduta/painter/models/catalog/catalog';
import {sampleRange} from '@veduta/painter/models/kit';

type ViewName = ModelTile['view'];

interface ModelSheetOptions {
  views: ViewName[];
  seeds: number;
  hideNames: boolean;
  out: string;
}

const MAX_SEED_COUNT = 12;
const VIEW_NAMES = Object.keys(PREVIEW_VIEWS);

function parseViews(list: string): ViewName[] {
  const names = list.split(',');
  if (!names.every((name): name is ViewName => VIEW_NAMES.includes(name))) throw new InvalidArgumentError(`Expected any of ${VIEW_NAMES.join(', ')}.`);
  return names;
}

function parseSeedCount(text: string): number {
  const count = Number(text);
  if (!Number.isInteger(count) || count < 1 || count > MAX_SEED_COUNT) throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_SEED_COUNT}.`);
  return count;
}

async function writeModelSheet(prefixes: string[], {views, seeds, hideNames, out}: ModelSheetOptions, command: Command): Promise<void> {
  const catalog = listCatalogEntries();
  const entries = prefixes.flatMap(prefix => {
    const matches = catalog.filter(({name}) => `${name}/`.startsWith(`${prefix}/`));
    return matches.length > 0 ? matches : command.error(`No model is named "${prefix}".`);
  });
  const tiles = entries.flatMap(entry => sampleRange(seeds, (_fraction, seed) => views.map(view => ({...entry, view, seed}))).flat());
  const {png, summaries} = await drawModelSheet(tiles, {groupSize: views.length * seeds, showsNames: !hideNames});
  await mkdir(dirname(out), {recursive: true});
  await writeFile(out, png);
  process.stdout.write(`${summaries.join('\n')}\nWrote ${out}\n`);
}

await new Command('models')
  .description('Draws models side by side, without a browser.')
  .argument('<names...>', 'models or directories of them, such as paris, paris/notreDame, houses/haussmann, parts, nature or life')
  .option('--views <list>', `any of ${VIEW_NAMES.join(',')}`, parseViews, ['day'])
  .option('--seeds <count>', 'variations of each model', parseSeedCount, 1)
  .option('--hide-names', 'leaves the labels out', false)
  .option('--out <path>', 'the PNG to write', 'out/models.png')
  .action(writeModelSheet)
  .parseAsync();
