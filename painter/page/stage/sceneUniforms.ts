import {LAND, PLINTH, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {Random} from '@veduta/painter/models/kit';
import {toAreaUniform, type Uniforms} from '@veduta/painter/page/gpu/layer';
import {createGridTexture} from '@veduta/painter/page/gpu/textures';
import {createNameTexture, NAME_AREA} from '@veduta/painter/page/stage/plinthName';
import {FRAME_AREA, getCameraUniforms} from '@veduta/painter/page/stage/projection';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** Shares the uniforms of the shader prelude and of include/ground.glsl with every pass. */
export function shareSceneUniforms({passes, layout, weather, lighting, townArea, seed, windSign}: SceneContext, supersampling: number): void {
  const random = new Random(seed);
  // A perspective view has no shore grid, and all its water counts as open water.
  const defaultShoreDistance = layout.staging !== 'diorama' ? -LAND.size : LAND.size;
  passes.shareUniforms({
    ...toUniforms({...weather, ...lighting}),
    ...getCameraUniforms(layout.camera),
    uFrameArea: toAreaUniform(FRAME_AREA),
    uTownArea: toAreaUniform(townArea),
    uWindSign: windSign,
    uDiscPosition: [layout.sky.disc.x, layout.sky.disc.y],
    uSeedOffset: [random.nextBetween(0, 200), random.nextBetween(0, 200)],
    uRainbow: Number(layout.effects.includes('rainbow')),
    uOrnaments: Number(layout.profile.hasOrnaments),
    uFineLines: Number(layout.profile.hasFineLines),
    uDetailedSky: Number(layout.profile.hasDetailedSky),
    uPhase: 0,
    uLandHalfSize: LAND.size / 2,
    uLandCornerRadius: LAND.cornerRadius,
    uPlinthOverhang: PLINTH.overhang,
    uFloorLevel: PLINTH.bottom,
    uWaterLevel: WATER_LEVEL,
    uShoreDistances: passes.trackResource(createGridTexture(Float32Array.from(layout.ground.shoreDistances ?? createLandGrid(() => defaultShoreDistance)))),
    uNameArea: toAreaUniform(NAME_AREA),
    uName: createNameTexture(passes, layout, supersampling),
  });
}

/** Names the field `sunColor` `uSunColor`, for example. */
export function toUniforms(fields: Record<string, Uniforms[keyof Uniforms]>): Uniforms {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [`u${name[0].toUpperCase()}${name.slice(1)}`, value]));
}
