import type {BufferGeometry} from 'three';

import type {Mesh} from '@veduta/painter/models/kit';
import {buildMovingMesh, type SceneGeometry} from '@veduta/painter/models/scene/buildScene';
import {createMeshGeometry} from '@veduta/painter/page/gpu/geometry';
import type {Layer, Region, Uniforms, ViewRect} from '@veduta/painter/page/gpu/layer';
import type {MeshShader, PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {cullMovers} from '@veduta/painter/page/stage/cullMovers';
import {cullTriangles} from '@veduta/painter/page/stage/cullTriangles';
import {getProjectionMatrix, projectPositions} from '@veduta/painter/page/stage/projection';
import {TileGrid} from '@veduta/painter/page/stage/tileGrid';

/** The movers, flags and smoke of one frame. */
export interface MoverLayer {
  mesh: Mesh;
  /** Valid until the next frame. */
  geometry: BufferGeometry;
  /** Transparent around the movers, at the resolution of the G-buffer. */
  layer: Layer;
  region: Region;
}

/** Draws the movers at `phase` with a mesh shader, which must discard what `isHidden` reports. */
export type MoverRenderer = (shader: MeshShader, phase: number, uniforms?: Uniforms) => MoverLayer;

export function createMoverRenderer(passes: PassRenderer, scene: SceneGeometry, area: ViewRect, supersampling: number): MoverRenderer {
  const layer = passes.createLayer({area, resolution: supersampling, hasDepth: true});
  const projection = getProjectionMatrix(scene.layout.camera);
  const visibleScene = {...scene, movers: cullMovers(scene.movers, projection)};
  let previous: MoverLayer | undefined;
  passes.trackResource({dispose: () => previous?.geometry.dispose()});
  return (shader, phase, uniforms) => {
    // The GPU process draws the sky and the town while this thread builds the mesh.
    passes.gpu.flushCommands();
    const mesh = buildMovingMesh(visibleScene, phase);
    const viewPositions = projectPositions(projection, mesh.positions);
    const indices = cullTriangles(mesh.indices, viewPositions, area, layer.target);
    const geometry = createMeshGeometry({...mesh, indices});
    previous?.geometry.dispose();
    passes.clearRegion(layer, previous?.region ?? []);
    passes.drawMesh(layer, shader, geometry, uniforms);
    const grid = new TileGrid(area);
    grid.markTriangles(indices, viewPositions);
    previous = {mesh, geometry, layer, region: grid.toRegion()};
    return previous;
  };
}
