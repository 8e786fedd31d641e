import {Builder, mixColors} from '@veduta/painter/models/kit';
import type {SceneGeometry, SceneMover} from '@veduta/painter/models/scene/buildScene';
import {BITMAPS, createStamp, type Stamp} from '@veduta/painter/page/styles/pixel/air/stamps';
import type {PixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';

function listFlocks({layout, movers}: SceneGeometry): SceneMover[] {
  return movers.filter((_mover, index) => {
    const {motion} = layout.movers[index];
    return motion.type === 'path' && motion.gait === 'fly';
  });
}

/** A bird's model would cover a few pixels, so a bitmap flies along its path instead. */
export function removeBirdMeshes(scene: SceneGeometry): void {
  for (const flock of listFlocks(scene)) flock.mesh = new Builder({detail: scene.detail}).toMesh();
}

/** Birds are white at noon, and silhouettes against a low sun. */
export function listBirdStamps({scene, layout, colorway, toView}: PixelStage, phase: number): Stamp[] {
  const color = layout.light.time === 'day' ? mixColors(colorway.lightTint, 0xffffff, 0.5) : colorway.sky[colorway.sky.length - 2];
  return listFlocks(scene)
    .flatMap(flock => flock.getPoses(phase))
    .map(pose => {
      const {x, y} = toView([pose.x, pose.y, pose.z]);
      return createStamp(pose.scale[1] > pose.scale[0] ? BITMAPS.birdUpstroke : BITMAPS.birdDownstroke, x, y, color);
    });
}
