import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {addPathStage, addProfileStage} from '@veduta/painter/models/archetypes/volumes/freeForms';
import {addOutlineStage} from '@veduta/painter/models/archetypes/volumes/outlineStage';
import {addPartStage} from '@veduta/painter/models/archetypes/volumes/partStages';
import {getTopPose, type ResolvedStage, resolveStages} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import type {Section} from '@veduta/painter/models/archetypes/volumes/sections';
import type {Side, Volume, Volumes} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addStatue} from '@veduta/painter/models/archetypes/volumes/statues';
import {addWallStage} from '@veduta/painter/models/archetypes/walls/wallStage';
import {type Builder, getCosine, getSine, type Polygon, type Pose, rotatePlan, scaleVector} from '@veduta/painter/models/kit';

export const SIDE_YAWS: Record<Side, number> = {front: 0, right: 90, back: 180, left: 270};

/** Returns how far `plan` reaches from its origin in the direction of `yaw`. */
export function getReach(plan: Polygon, yaw: number): number {
  return Math.max(...rotatePlan(plan, -yaw).map(([, z]) => z));
}

/** Returns where `volume` touches a side of `parent`, in the frame of `parent`. */
function getAbuttingOffset(volume: Volume, parent: Volume): Pose {
  const [{side = 'front', yaw = 0}] = volume;
  const sideYaw = SIDE_YAWS[side];
  const distance = getReach(resolveStages(parent)[0].base.plan, sideYaw) + getReach(resolveStages(volume)[0].base.plan, sideYaw + 180 - yaw);
  return {x: distance * getSine(sideYaw), z: distance * getCosine(sideYaw)};
}

function forEachOwnCopy(builder: Builder, [{x, y, z, yaw, pitch, roll, scale, repeat = 1, row}]: Volume, origin: Pose, build: () => void): void {
  function addRow(): void {
    for (let index = 0; index < (row?.count ?? 1); index++) {
      const [stepX, stepY, stepZ] = scaleVector(row?.step ?? [0, 0, 0], index);
      builder.addAtPose({x: stepX, y: stepY, z: stepZ}, () => builder.addAtPose({x, y, z, yaw, pitch, roll, scale}, build));
    }
  }
  const addCopy = (): void => builder.addAtPose(origin, addRow);
  if (repeat === 'x') builder.mirrorX(addCopy);
  else if (repeat === 'z') builder.mirrorZ(addCopy);
  else if (repeat === 'xz') builder.mirrorX(() => builder.mirrorZ(addCopy));
  else builder.repeatAround({count: repeat}, addCopy);
}

/** Runs `build` in the frame of each copy of the volume called `name`. */
export function forEachCopy(builder: Builder, volumes: Volumes, name: string, build: () => void): void {
  const volume = volumes[name];
  const [{on, against}] = volume;
  const parentName = on ?? against;
  if (parentName === undefined) return forEachOwnCopy(builder, volume, {}, build);
  const names = Object.keys(volumes);
  if (!names.slice(0, names.indexOf(name)).includes(parentName)) throw new Error(`The volume "${name}" must come after "${parentName}", which it refers to.`);
  const parent = volumes[parentName];
  const [highestStage] = resolveStages(parent).slice(-1);
  forEachCopy(builder, volumes, parentName, () => {
    if (on) builder.addAtPose(getTopPose(highestStage), () => forEachOwnCopy(builder, volume, {}, build));
    else forEachOwnCopy(builder, volume, getAbuttingOffset(volume, parent), build);
  });
}

function addStage(builder: Builder, palette: Palette, {stage, base, top}: ResolvedStage, above?: Section): void {
  if ('build' in stage) stage.build(builder, palette);
  else if ('statue' in stage) addStatue(builder, palette, stage);
  else if ('part' in stage) addPartStage(builder, palette, stage);
  else if ('outline' in stage) addOutlineStage(builder, palette, stage);
  else if ('profile' in stage) addProfileStage(builder, palette, stage);
  else if ('path' in stage) addPathStage(builder, palette, stage);
  else addWallStage(builder, palette, {stage, base, top}, above);
}

export function addVolumes(builder: Builder, palette: Palette, volumes: Volumes): void {
  for (const [name, volume] of Object.entries(volumes)) {
    const stages = resolveStages(volume);
    forEachCopy(builder, volumes, name, () => {
      stages.forEach((resolved, index) => builder.addAtPose(resolved.pose, () => addStage(builder, palette, resolved, stages.at(index + 1)?.base)));
    });
  }
}
