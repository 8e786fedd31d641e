import {mkdir, writeFile} from 'node:fs/promises';
import {join, parse, resolve} from 'node:path';

import {Command, InvalidArgumentError} from 'commander';

import {loadGazetteer} from '@veduta/atlas/loadAtlas';
import {getGazetteerPath} from '@veduta/painter/host/commands/gazetteerPath';
import {drawModelSheet, type ModelTile} from '@veduta/painter/host/modelSheet/modelSheet';
import {PREVIEW_VIEWS} from '@veduta/painter/host/modelSheet/preview';
import {anonymizeModels, selectModels} from '@veduta/painter/host/modelSheet/selectModels';
import {sampleRange} from '@veduta/painter/models/kit';

type ViewName = ModelTile['view'];

interface ModelSheetOptions {
  views: ViewName[];
  seeds: number;
  hideNames: boolean;
  blind: boolean;
  out: string;
}

const MAX_SEED_COUNT = 12;
const MAX_TILES_PER_SHEET = 20;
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

async function writeModelSheets(names: string[], {views, seeds, hideNames, blind, out}: ModelSheetOptions, command: Command): Promise<void> {
  const gazetteer = await loadGazetteer(getGazetteerPath());
  const entries = names.flatMap(name => {
    const matches = selectModels(name, gazetteer);
    return matches.length > 0 ? matches : command.error(`No model, city, region or country is named "${name}".`);
  });
  const labeledEntries = blind ? anonymizeModels(entries, gazetteer) : entries.map(entry => ({...entry, label: hideNames ? '' : entry.name}));
  const {dir: outputDirectory, name: baseName} = parse(resolve(out));
  await mkdir(outputDirectory, {recursive: true});
  if (blind) await writeFile(join(outputDirectory, `${baseName}.key.tsv`), labeledEntries.map(({label, name}) => `${label}\t${name}\n`).join(''));

  const groupSize = views.length * seeds;
  const modelsPerSheet = Math.max(1, Math.floor(MAX_TILES_PER_SHEET / groupSize));
  const sheetCount = Math.ceil(entries.length / modelsPerSheet);
  for (let sheet = 0; sheet < sheetCount; sheet++) {
    const sheetEntries = labeledEntries.slice(sheet * modelsPerSheet, (sheet + 1) * modelsPerSheet);
    const tiles = sheetEntries.flatMap(entry => sampleRange(seeds, (_fraction, seed) => views.map(view => ({...entry, view, seed}))).flat());
    const {png, summaries} = await drawModelSheet(tiles, groupSize);
    const path = sheetCount === 1 ? out : join(outputDirectory, `${baseName}-${sheet + 1}.png`);
    await writeFile(path, png);
    process.stdout.write([...(blind ? [] : summaries), `Wrote ${path}\n`].join('\n'));
  }
}

await new Command('models')
  .description('Draws models side by side, without a browser.')
  .argument('<names...>', 'models or groups of them, such as paris/notreDame, paris, FR, iberia, houses/haussmann, parts, nature or life')
  .option('--views <list>', `any of ${VIEW_NAMES.join(',')}`, parseViews, ['day'])
  .option('--seeds <count>', 'variations of each model', parseSeedCount, 1)
  .option('--hide-names', 'leaves the labels out', false)
  .option('--blind', 'shuffles the models, labels each with a number and its country, and writes their names to a key file', false)
  .option('--out <path>', 'the PNG to write; several are numbered', 'out/models.png')
  .action(writeModelSheets)
  .parseAsync();
