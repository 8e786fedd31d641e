import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';

import {drawModelSheet} from '@veduta/painter/host/modelSheet/modelSheet';
import {listCatalogEntries} from '@veduta/painter/models/catalog/catalog';
import {sampleRange} from '@veduta/painter/models/kit';

const USAGE = 'Usage: npm run models -- <name>... [--views day,turned,night,front,low] [--seeds 3] [--hide-names] [--out out/models.png]';

const optionsSchema = z.object({
  views: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.enum(['day', 'turned', 'night', 'front', 'low']))),
  seeds: z.coerce.number().int().min(1).max(12),
});

async function writeModelSheet(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {views: {type: 'string', default: 'day'}, seeds: {type: 'string', default: '1'}, out: {type: 'string', default: 'out/models.png'}, 'hide-names': {type: 'boolean'}},
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  if (positionals.length === 0) throw new Error('Name the models, such as paris, paris/notreDame, houses/haussmann, nature or life.');

  const {views, seeds} = options.data;
  const catalog = listCatalogEntries();
  const entries = positionals.flatMap(prefix => {
    const matches = catalog.filter(({name}) => `${name}/`.startsWith(`${prefix}/`));
    if (matches.length === 0) throw new Error(`No model is named "${prefix}".`);
    return matches;
  });
  const tiles = entries.flatMap(entry => sampleRange(seeds, (_fraction, seed) => views.map(view => ({...entry, view, seed}))).flat());
  const {png, summaries} = await drawModelSheet(tiles, {groupSize: views.length * seeds, showsNames: !values['hide-names']});
  await mkdir(path.dirname(values.out), {recursive: true});
  await writeFile(values.out, png);
  process.stdout.write(`${summaries.join('\n')}\nWrote ${values.out}\n`);
}

try {
  await writeModelSheet();
} catch (error) {
  process.stderr.write(`${String(error)}\n${USAGE}\n`);
  process.exitCode = 1;
}
