import path from 'node:path';

import sharp from 'sharp';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {ASSETS_DIRECTORY} from '@veduta/dev/scripts/assetsDirectory';
import {getTownCrops, IMAGE_SIZES, type Region} from '@veduta/domain/framing';
import {STYLES} from '@veduta/domain/sceneOptions';
import {type BriefOptions, createBrief, findPlace} from '@veduta/painter/host/commands/briefOptions';
import {runWithPainter, writeOutput} from '@veduta/painter/host/commands/runCommand';
import {cropImage} from '@veduta/painter/host/sceneFiles';

interface Sample {
  name: string;
  options: Partial<BriefOptions>;
  region: Region;
  widthPx: number;
}

const JPEG_QUALITY = 82;
const WHOLE_SCENE: Region = {left: 0, top: 0, width: 1, height: 1};

const DEFAULT_OPTIONS: BriefOptions = {
  place: 'Paris, FR',
  date: '2027-04-14',
  style: 'miniature',
  view: 'town',
  quality: 'standard',
  seed: 1,
  time: 'day',
  sky: 'partlyCloudy',
  precipitation: 'none',
  wind: 'calm',
  warmth: 'mild',
};

const GOLDEN_TOKYO: Partial<BriefOptions> = {place: 'Tokyo, JP', date: '2027-04-05', time: 'golden', seed: 3};

/** They stand in for any town, so they end above the lettered name, which is highest in an Illustration. */
const STYLE_SAMPLES = STYLES.map((style): Sample => ({name: `style-${style}`, options: {style}, region: getTownCrops('illustration').thumbnail, widthPx: 360}));

const SAMPLES: Sample[] = [
  ...STYLE_SAMPLES,
  {name: 'onboarding', options: GOLDEN_TOKYO, region: WHOLE_SCENE, widthPx: 1170},
  {name: 'gallery-left', options: {style: 'papercut'}, region: WHOLE_SCENE, widthPx: 486},
  {name: 'gallery-center', options: GOLDEN_TOKYO, region: WHOLE_SCENE, widthPx: 540},
  {name: 'gallery-right', options: {style: 'pixel', time: 'night'}, region: WHOLE_SCENE, widthPx: 486},
];

// `npm run samples -- pixel` paints only the samples whose name contains "pixel".
const [nameFilter = ''] = process.argv.slice(2);
const atlas = await loadAtlas();

await runWithPainter(1, async (painter, signal) => {
  for (const {name, options, region, widthPx} of SAMPLES.filter(sample => sample.name.includes(nameFilter))) {
    const briefOptions = {...DEFAULT_OPTIONS, ...options};
    const {files} = await painter.paintImage(createBrief(atlas, findPlace(atlas, briefOptions.place), briefOptions), signal);
    const jpeg = await cropImage(sharp(files.original), IMAGE_SIZES[briefOptions.quality], region).resize(widthPx).jpeg({quality: JPEG_QUALITY, mozjpeg: true}).toBuffer();
    await writeOutput(path.join(ASSETS_DIRECTORY, 'samples', `${name}.jpg`), jpeg);
  }
});
