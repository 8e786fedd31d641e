import sharp from 'sharp';

import {drawPreview, PREVIEW_VIEWS} from '@veduta/painter/host/modelSheet/preview';
import type {CatalogEntry} from '@veduta/painter/models/catalog/catalog';
import {measureMesh, type Mesh} from '@veduta/painter/models/kit';

const SUPERSAMPLING = 1.6;
const SHEET_WIDTH = 1440;
const MAX_TILE_SIZE = 900;

export interface ModelTile extends CatalogEntry {
  view: keyof typeof PREVIEW_VIEWS;
  seed: number;
}

export interface ModelSheet {
  png: Buffer;
  /** Each model's size and triangle count. */
  summaries: string[];
}

function createLabel(text: string, width: number): Buffer {
  return Buffer.from(`<svg width="${width}" height="18"><text x="4" y="13" font-family="sans-serif" font-size="12" fill="#4a5a78">${text}</text></svg>`);
}

function summarizeMesh(name: string, mesh: Mesh): string {
  const {width, depth, height} = measureMesh(mesh);
  return `${name}: ${width.toFixed(0)} wide, ${depth.toFixed(0)} deep, ${height.toFixed(0)} high, ${mesh.indices.length / 3} triangles`;
}

/** Draws `tiles` in a grid, keeping each run of `groupSize` tiles on one row. */
export async function drawModelSheet(tiles: ModelTile[], {groupSize, showsNames}: {groupSize: number; showsNames: boolean}): Promise<ModelSheet> {
  const columnCount = groupSize * Math.max(1, Math.round(Math.sqrt(tiles.length * 1.5) / groupSize));
  const tileSize = Math.min(MAX_TILE_SIZE, Math.floor(SHEET_WIDTH / columnCount));
  const renderSize = Math.round(tileSize * SUPERSAMPLING);
  const summaries: string[] = [];
  const overlays = tiles.map(async ({name, model, view, seed}, index) => {
    const {pixels, mesh} = drawPreview(model, seed, PREVIEW_VIEWS[view], renderSize);
    const position = {left: (index % columnCount) * tileSize, top: Math.floor(index / columnCount) * tileSize};
    const startsGroup = index % groupSize === 0;
    if (startsGroup) summaries.push(summarizeMesh(name, mesh));
    const image = sharp(pixels, {raw: {width: renderSize, height: renderSize, channels: 3}});
    const picture = {...position, input: await image.resize(tileSize).png({compressionLevel: 1}).toBuffer()};
    return showsNames && startsGroup ? [picture, {...position, input: createLabel(name, tileSize)}] : [picture];
  });
  const canvas = sharp({create: {width: columnCount * tileSize, height: Math.ceil(tiles.length / columnCount) * tileSize, channels: 3, background: 'white'}});
  const sheet = canvas.composite((await Promise.all(overlays)).flat());
  return {png: await sheet.png().toBuffer(), summaries};
}
