import type {Builder, ObjectKind} from '@veduta/painter/models/kit';
import {buildArchBridge, buildTrestleBridge} from '@veduta/painter/models/paper/paperBridges';
import type {CutoutOptions} from '@veduta/painter/models/paper/pieces';
import {buildBerryBough, buildBlossomBough, buildBulrushes, buildFlowers, buildGrain, buildLeafFan, buildLeafyBough, buildPalmBough} from '@veduta/painter/models/paper/plants';
import {buildGarland, buildLane, buildPaperBird, buildPaperCloud, buildPeak, buildPuddle, buildSnowyPeak, buildWaves} from '@veduta/painter/models/paper/scenery';
import {buildBalustrade, buildBladeSign, buildFootbridge, buildInnSign, buildLanternCord, buildPennantCord} from '@veduta/painter/models/paper/streetPieces';
import {
  buildFirThicket,
  buildFlowerHedge,
  buildFlowerThicket,
  buildGrassThicket,
  buildLeafThicket,
  buildPalmThicket,
  buildReedThicket,
} from '@veduta/painter/models/paper/thickets';

/** Flat models for the rows staging. Stored layouts name these ids, so none may be removed. */
export const CUTOUTS = {
  peak: {kind: 'ground', build: buildPeak},
  snowyPeak: {kind: 'ground', build: buildSnowyPeak},
  waves: {kind: 'ground', build: buildWaves},
  lane: {kind: 'ground', build: buildLane},
  puddle: {kind: 'ground', build: buildPuddle},
  archBridge: {kind: 'ground', build: buildArchBridge},
  trestleBridge: {kind: 'ground', build: buildTrestleBridge},
  flowers: {kind: 'plant', build: buildFlowers},
  bulrushes: {kind: 'plant', build: buildBulrushes},
  grain: {kind: 'plant', build: buildGrain},
  leafFan: {kind: 'plant', build: buildLeafFan},
  leafyBough: {kind: 'plant', build: buildLeafyBough},
  blossomBough: {kind: 'plant', build: buildBlossomBough},
  berryBough: {kind: 'plant', build: buildBerryBough},
  palmBough: {kind: 'plant', build: buildPalmBough},
  garland: {kind: 'prop', build: buildGarland},
  pennantCord: {kind: 'prop', build: buildPennantCord},
  lanternCord: {kind: 'prop', build: buildLanternCord},
  bladeSign: {kind: 'prop', build: buildBladeSign},
  innSign: {kind: 'prop', build: buildInnSign},
  balustrade: {kind: 'ground', build: buildBalustrade},
  footbridge: {kind: 'ground', build: buildFootbridge},
  flowerHedge: {kind: 'plant', build: buildFlowerHedge},
  flowerThicket: {kind: 'plant', build: buildFlowerThicket},
  leafThicket: {kind: 'plant', build: buildLeafThicket},
  palmThicket: {kind: 'plant', build: buildPalmThicket},
  grassThicket: {kind: 'plant', build: buildGrassThicket},
  reedThicket: {kind: 'plant', build: buildReedThicket},
  firThicket: {kind: 'plant', build: buildFirThicket},
  cloud: {kind: 'sky', build: buildPaperCloud},
  bird: {kind: 'prop', build: buildPaperBird},
} satisfies Record<string, {kind: ObjectKind; build: (builder: Builder, options: CutoutOptions) => void}>;

export type CutoutId = keyof typeof CUTOUTS;
