import {Argument, Command, InvalidArgumentError} from 'commander';
import {z} from 'zod';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {STYLES} from '@veduta/domain/sceneOptions';
import type {ChromiumPainter} from '@veduta/painter/host/chromiumPainter';
import {addBriefOptions, createOptionParser, parseScale} from '@veduta/painter/host/commands/briefOptions';
import {joinTiles, type SheetTile} from '@veduta/painter/host/commands/contactSheet';
import {getGazetteerPath} from '@veduta/painter/host/commands/gazetteerPath';
import {runCommand, runWithPainter, writeOutput} from '@veduta/painter/host/commands/runCommand';
import {type PlannedTile, SHEET_PLANS, type SheetPlanOptions} from '@veduta/painter/host/commands/sheetPlans';

interface SheetOptions extends Omit<SheetPlanOptions, 'places'> {
  scale: number;
  skip: number;
  count?: number;
  columns?: number;
  frames?: number;
  full: boolean;
  out?: string;
}

const parsePositiveInteger = createOptionParser(z.coerce.number().int().positive());
const parseNonNegativeInteger = createOptionParser(z.coerce.number().int().nonnegative());

async function paintTiles(painter: ChromiumPainter, {brief, label}: PlannedTile, frameCount: number | undefined, signal: AbortSignal): Promise<SheetTile[]> {
  if (!frameCount) return [{jpeg: (await painter.paintImage(brief, signal)).files.original, label}];
  const phases = Array.from({length: frameCount}, (_, index) => index / frameCount);
  const jpegs = await painter.paintLoopFrames(brief, phases);
  return jpegs.map((jpeg, index) => ({jpeg, label: `${label}, phase ${phases[index].toFixed(2)}`}));
}

async function paintSheet(sheet: keyof typeof SHEET_PLANS, places: string[], options: SheetOptions): Promise<void> {
  const allTiles = SHEET_PLANS[sheet](await loadAtlas(getGazetteerPath()), {...options, places: places.length > 0 ? places : [options.place]});
  const plannedTiles = allTiles.slice(options.skip).slice(0, options.count);
  if (plannedTiles.length === 0) throw new InvalidArgumentError(`--skip is ${options.skip}, but the sheet has only ${allTiles.length} tiles.`);

  const tiles: SheetTile[] = [];
  await runWithPainter(options.scale, async (painter, signal) => {
    for (const tile of plannedTiles) tiles.push(...(await paintTiles(painter, tile, options.frames, signal)));
  });
  const columnCount = options.columns ?? (sheet === 'styles' ? STYLES.length : Math.ceil(Math.sqrt(tiles.length * (options.full ? 2 : 1))));
  await writeOutput(options.out ?? `out/${sheet}.jpg`, await joinTiles(tiles, {columnCount, isFullFrame: options.full}));
}

await runCommand(
  addBriefOptions(new Command('sheets').description('Paints a contact sheet.'))
    .addArgument(new Argument('[sheet]', 'what varies from tile to tile').choices(Object.keys(SHEET_PLANS)).default('styles'))
    .argument('[places...]', 'towns to use instead of --place')
    .option('--scale <fraction>', 'multiplies the width and height of each tile', parseScale, 0.25)
    .option('--seeds <count>', 'seeds per town on the places, seeds and views sheets', parsePositiveInteger)
    .option('--min-population <count>', 'the smallest town on the towns sheet', parseNonNegativeInteger, 1000)
    .option('--skip <count>', 'leaves out the first tiles', parseNonNegativeInteger, 0)
    .option('--count <count>', 'limits the number of tiles', parsePositiveInteger)
    .option('--frames <count>', 'shows frames of the video in place of each still', parsePositiveInteger)
    .option('--columns <count>', 'tiles per row', parsePositiveInteger)
    .option('--full', 'shows the whole frame instead of the thumbnail', false)
    .option('--out <path>', 'the JPEG to write (default: out/<sheet>.jpg)')
    .action(paintSheet),
);
