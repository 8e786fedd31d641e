import type {BufferGeometry} from 'three';

import {type Material, MATERIAL_IDS, MATERIALS} from '@veduta/painter/models/kit';
import type {Region} from '@veduta/painter/page/gpu/layer';
import listTileMaterialsShader from '@veduta/painter/page/shaders/passes/listTileMaterials.glsl';
import writeGBufferShader from '@veduta/painter/page/shaders/passes/writeGBuffer.glsl';
import {cullGeometry} from '@veduta/painter/page/stage/cullGeometry';
import {getProjectionMatrix} from '@veduta/painter/page/stage/projection';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import {TILE_COLUMN_COUNT, TileGrid} from '@veduta/painter/page/stage/tileGrid';

type TileMaterials = readonly (Material | 'sky')[];

/** Selects the tiles that show any of `materials` (by default, anything but sky), widened by `margin` view units, less those that show any of `excludedMaterials`. */
export interface RegionQuery {
  materials?: TileMaterials;
  margin?: number;
  excludedMaterials?: TileMaterials;
}

export type RegionFinder = (query?: RegionQuery) => Region;

function toMaterialSet(materials: TileMaterials): number {
  return materials.reduce((set, material) => set | (1 << (material === 'sky' ? 0 : MATERIAL_IDS[material])), 0);
}

/** Draws the G-buffer and shares it with all later passes, which read it through include/gBuffer.glsl. */
export function drawGBuffer({passes, layout, townArea: area}: SceneContext, geometries: BufferGeometry[], supersampling: number): RegionFinder {
  const layer = passes.createLayer({area, resolution: supersampling, attachmentCount: 3, hasDepth: true, filter: 'nearest'});
  for (const geometry of geometries) passes.drawMesh(layer, writeGBufferShader, passes.trackResource(cullGeometry(geometry, getProjectionMatrix(layout.camera), layer)));
  const {textures, depthTexture, width, height} = layer.target;
  passes.shareUniforms({uColorBuffer: textures[0], uNormalBuffer: textures[1], uObjectBuffer: textures[2], uDepthBuffer: depthTexture!, uGBufferSize: [width, height]});

  const tiles = passes.renderLayer(listTileMaterialsShader, {area, resolution: {width: TILE_COLUMN_COUNT, height: new TileGrid(area).rowCount}});
  const tileMaterialSets = new Uint32Array(passes.gpu.readLayer(tiles).data.buffer);

  return ({materials = MATERIALS, margin = 0, excludedMaterials = []} = {}) => {
    const materialSet = toMaterialSet(materials);
    const excludedSet = toMaterialSet(excludedMaterials);
    const grid = new TileGrid(area);
    tileMaterialSets.forEach((tileSet, index) => {
      if (tileSet & materialSet) grid.markTile(index, margin);
    });
    tileMaterialSets.forEach((tileSet, index) => {
      if (tileSet & excludedSet) grid.clearTile(index);
    });
    return grid.toRegion();
  };
}
