import {Command} from 'commander';
import {z} from 'zod';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {addBriefOptions, type BriefOptions, createBrief, createOptionParser, findPlace, parseScale} from '@veduta/painter/host/commands/briefOptions';
import {getGazetteerPath} from '@veduta/painter/host/commands/gazetteerPath';
import {runCommand, runWithPainter, writeOutput} from '@veduta/painter/host/commands/runCommand';

async function paintScene(options: BriefOptions & {scale: number; out: string}): Promise<void> {
  const atlas = await loadAtlas(getGazetteerPath());
  const place = findPlace(atlas, options.place);
  process.stdout.write(`Painting ${[place.name, place.region, place.countryName].filter(Boolean).join(', ')}\n`);
  const brief = createBrief(atlas, place, options);
  const {files} = await runWithPainter(options.scale, async (painter, signal) =>
    options.out.endsWith('.mp4') ? painter.paintVideo({brief, layout: composeLayout(brief)}, signal) : painter.paintImage(brief, signal),
  );
  await writeOutput(options.out, files.original);
}

await runCommand(
  addBriefOptions(new Command('paint').description('Paints one picture or video, with no database.'))
    .option('--scale <fraction>', 'multiplies the width and height', parseScale, 1)
    .option('--out <path>', 'a .jpg for a picture or an .mp4 for a video', createOptionParser(z.string().regex(/\.(jpe?g|mp4)$/, 'Expected a .jpg or .mp4 file')), 'out/scene.jpg')
    .action(paintScene),
);
