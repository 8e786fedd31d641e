import sharp, {type OverlayOptions} from 'sharp';

import {drawPreview, PREVIEW_VIEWS} from '@veduta/painter/host/modelSheet/preview';
import type {CatalogEntry} from '@veduta/painter/models/catalog/catalog';
import {measureMesh, type Mesh} from '@veduta/painter/models/kit';

const SUPERSAMPLING = 1.4;
const SHEET_WIDTH = 1440;
const MAX_TILE_SIZE = 900;

export interface ModelTile extends CatalogEntry {
  label: string;
  view: keyof typeof PREVIEW_VIEWS;
  seed: number;
}

export interface ModelSheet {
  png: Buffer;
  /** Each model's size and triangle count. */
  summaries: string[];
}

function summarizeMesh(name: string, mesh: Mesh): string {
  const {width, depth, height} = measureMesh(mesh);
  return `${name}: ${width.toFixed(0)} wide, ${depth.toFixed(0)} deep, ${height.toFixed(0)} high, ${mesh.indices.length / 3} triangles`;
}

/** Draws `tiles` in a grid, keeping each run of `groupSize` tiles on one row under one label. */
export async function drawModelSheet(tiles: ModelTile[], groupSize: number): Promise<ModelSheet> {
  const columnCount = groupSize * Math.max(1, Math.round(Math.sqrt(tiles.length * 1.5) / groupSize));
  const tileSize = Math.min(MAX_TILE_SIZE, Math.floor(SHEET_WIDTH / columnCount));
  const renderSize = Math.round(tileSize * SUPERSAMPLING);
  const [width, height] = [columnCount * tileSize, Math.ceil(tiles.length / columnCount) * tileSize];
  const summaries: string[] = [];
  const labels: string[] = [];
  const pictures = tiles.map(async ({name, label, model, view, seed}, index): Promise<OverlayOptions> => {
    const {pixels, mesh} = drawPreview(model, seed, PREVIEW_VIEWS[view], renderSize);
    const [left, top] = [(index % columnCount) * tileSize, Math.floor(index / columnCount) * tileSize];
    if (index % groupSize === 0) {
      summaries.push(summarizeMesh(name, mesh));
      labels.push(`<text x="${left + 4}" y="${top + 14}"><![CDATA[${label}]]></text>`);
    }
    const image = sharp(pixels, {raw: {width: renderSize, height: renderSize, channels: 3}});
    return {left, top, input: await image.resize(tileSize).raw().toBuffer(), raw: {width: tileSize, height: tileSize, channels: 3}};
  });
  const labelLayer = Buffer.from(`<svg width="${width}" height="${height}" font-family="sans-serif" font-size="13" fill="#34425c">${labels.join('')}</svg>`);
  const sheet = sharp({create: {width, height, channels: 3, background: 'white'}}).composite([...(await Promise.all(pictures)), {input: labelLayer}]);
  return {png: await sheet.png({compressionLevel: 2}).toBuffer(), summaries};
}
