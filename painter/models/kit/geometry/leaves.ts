import {type Color, mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import {clamp, getCosine, getSine, GOLDEN_ANGLE_DEGREES, type Range} from '@veduta/painter/models/kit/math';
import type {MeshWriter} from '@veduta/painter/models/kit/meshWriter';
import type {Random} from '@veduta/painter/models/kit/random';
import {addVectors, getCrossProduct, normalizeVector, type Point3, scaleVector} from '@veduta/painter/models/kit/vector';

/** The leaf count of a mass whose radius is one view unit, and the exponent by which it grows with that radius. */
const UNIT_LEAF_COUNT = 40;
const LEAF_COUNT_EXPONENT = 1.58;
const MIN_LEAF_COUNT = 8;
const MAX_LEAF_COUNT = 1500;
const MAX_CLUSTER_COUNT = 24;
const MIN_LEAVES_PER_CLUSTER = 3;
/** Half a leaf's length, in radii of a mass that has a single leaf. */
const LEAF_COVERAGE = 2.7;
const LEAF_ASPECT_RATIO = 0.62;
/** As fractions of the mass's radius. */
const CLUSTER_DISTANCES: Range = [0.7, 0.92];
const CLUSTER_RADIUS = 0.34;
/** Clusters cover the sphere from its top down to this fraction of its diameter. */
const CLUSTER_COVERAGE = 0.9;
/** A cluster that points further from the camera than this cosine is hidden by the core. */
const HIDDEN_COSINE = -0.35;
const MAX_HIGHLIGHT_FRACTION = 0.3;

export interface LeafMass {
  radius: number;
  /** Tints the topmost leaves. */
  highlight?: Color;
  /** Added to every normal, so that several masses shade as one crown. */
  normalBias?: Point3;
  /** Scales the number of leaves, and not their size. */
  density?: number;
}

function pickOffset(random: Random): Point3 {
  return [random.nextBetween(-1, 1), random.nextBetween(-1, 1), random.nextBetween(-1, 1)];
}

/** A diamond that faces along `facing`, or against it if the camera is on that side. */
function writeLeaf(writer: MeshWriter, center: Point3, facing: Point3, shadingNormal: Point3, halfLength: number, random: Random): void {
  const along = scaleVector(normalizeVector(getCrossProduct(facing, pickOffset(random))), halfLength);
  const across = scaleVector(getCrossProduct(facing, along), writer.isFacingCamera(facing) ? LEAF_ASPECT_RATIO : -LEAF_ASPECT_RATIO);
  writer.setNormal(shadingNormal[0], shadingNormal[1], shadingNormal[2]);
  for (const sign of [1, -1]) {
    writer.addPoint(center[0] + sign * along[0], center[1] + sign * along[1], center[2] + sign * along[2]);
    writer.addPoint(center[0] + sign * across[0], center[1] + sign * across[1], center[2] + sign * across[2]);
  }
  writer.closeQuad();
}

/** Writes clusters of leaves on a sphere around the origin. The larger it is in the picture, the more and finer they are. */
export function writeLeaves(writer: MeshWriter, color: Color, {radius, highlight = color, normalBias = [0, 0, 0], density = 1}: LeafMass, random: Random): void {
  const leafCount = clamp(UNIT_LEAF_COUNT * (radius * writer.viewScale) ** LEAF_COUNT_EXPONENT, MIN_LEAF_COUNT, MAX_LEAF_COUNT);
  const clusterCount = Math.min(MAX_CLUSTER_COUNT, Math.ceil((leafCount * density) / MIN_LEAVES_PER_CLUSTER));
  const halfLength = (radius * LEAF_COVERAGE) / Math.sqrt(leafCount + MIN_LEAF_COUNT);

  for (let cluster = 0; cluster < clusterCount; cluster++) {
    const up = 1 - (2 * CLUSTER_COVERAGE * (cluster + 0.5)) / clusterCount;
    const ring = Math.sqrt(1 - up * up);
    const angle = cluster * GOLDEN_ANGLE_DEGREES + random.nextBetween(0, 50);
    const direction: Point3 = [ring * getSine(angle), up, ring * getCosine(angle)];
    if (!writer.isFacingCamera(direction, HIDDEN_COSINE)) continue;

    const clusterCenter = scaleVector(direction, radius * random.nextBetween(...CLUSTER_DISTANCES));
    const clusterNormal = addVectors(direction, normalBias);
    const brightness = random.nextBetween(0.84, 1.08);
    for (let leaf = 0; leaf < (leafCount * density) / clusterCount; leaf++) {
      const offset = scaleVector(normalizeVector(pickOffset(random)), random.nextBetween(0.4, 1));
      const normal = normalizeVector(addVectors(clusterNormal, scaleVector(offset, 0.55)));
      writer.setColor(mixColors(scaleColor(color, brightness * random.nextBetween(0.92, 1.08)), highlight, Math.max(0, normal[1]) * MAX_HIGHLIGHT_FRACTION));
      writeLeaf(writer, addVectors(clusterCenter, scaleVector(offset, radius * CLUSTER_RADIUS)), normalizeVector(addVectors(direction, offset)), normal, halfLength, random);
    }
  }
}
