import {readFile} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {ASSETS_DIRECTORY} from '@veduta/dev/scripts/assetsDirectory';

/** Android masks an adaptive icon to about the central two thirds of each layer. */
const ADAPTIVE_LAYER_STYLE = '#background {display: none} #foreground {transform: translate(184px, 184px) scale(0.64)}';

const NOTIFICATION_ICON_SIZE = 96;

const ICONS = [
  {fileName: 'icon.png', size: 1024, style: ''},
  {fileName: 'icon-small.png', size: 192, style: ''},
  {fileName: 'icon-foreground.png', size: 1024, style: ADAPTIVE_LAYER_STYLE},
  {fileName: 'icon-background.png', size: 1024, style: '#foreground, circle {display: none}'},
];

async function renderIcons(): Promise<void> {
  const svg = await readFile(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  for (const {fileName, size, style} of ICONS) {
    const styledSvg = svg.replace('<defs>', `<style>${style}</style><defs>`);
    await sharp(Buffer.from(styledSvg)).resize(size).png({compressionLevel: 9}).toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
  // Android draws a notification's icon as a silhouette.
  await sharp(path.join(ASSETS_DIRECTORY, 'icon-notification.svg')).resize(NOTIFICATION_ICON_SIZE).toFile(path.join(ASSETS_DIRECTORY, 'icon-notification.png'));
}

void renderIcons();
