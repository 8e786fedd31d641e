import {buildIronBridge, buildOrnateBridge, buildStoneBridge, buildTimberBridge} from '@veduta/painter/models/ground/structures/bridges';
import {buildCliff} from '@veduta/painter/models/ground/structures/cliff';
import {buildBunting, buildGlassLanterns, buildPaperLanterns, buildStarLights, buildStringLights} from '@veduta/painter/models/ground/structures/garlands';
import {buildBasin, buildFootballPitch, buildIceRink, buildPond, buildTennisCourt} from '@veduta/painter/models/ground/structures/leisure';
import {buildCarriage, buildRailway, buildStation} from '@veduta/painter/models/ground/structures/railway';
import {buildRunway} from '@veduta/painter/models/ground/structures/runway';
import {buildSnowBank} from '@veduta/painter/models/ground/structures/snowBank';
import type {BuildStructure} from '@veduta/painter/models/ground/structures/structure';
import {buildFence, buildStairs, buildTownWall, buildTunnel, buildWallTower} from '@veduta/painter/models/ground/structures/walls';
import {addFlowerBed, addHedge} from '@veduta/painter/models/nature/planting';
import {buildBalustrade, buildBulbGarland, buildPennantGarland} from '@veduta/painter/models/world/streetFixtures';

/** Models that a layout sizes to fit their site. Stored layouts name these ids, so none may be removed. */
export const STRUCTURES = {
  stoneBridge: buildStoneBridge,
  ornateBridge: buildOrnateBridge,
  ironBridge: buildIronBridge,
  timberBridge: buildTimberBridge,
  railway: buildRailway,
  runway: buildRunway,
  station: buildStation,
  carriage: buildCarriage,
  stairs: buildStairs,
  tunnel: buildTunnel,
  cliff: buildCliff,
  townWall: buildTownWall,
  wallTower: buildWallTower,
  fence: buildFence,
  footballPitch: buildFootballPitch,
  tennisCourt: buildTennisCourt,
  iceRink: buildIceRink,
  basin: buildBasin,
  pond: buildPond,
  bunting: buildBunting,
  stringLights: buildStringLights,
  starLights: buildStarLights,
  paperLanterns: buildPaperLanterns,
  glassLanterns: buildGlassLanterns,
  snowBank: buildSnowBank,
  balustrade: buildBalustrade,
  pennantGarland: buildPennantGarland,
  bulbGarland: buildBulbGarland,
  hedge: (builder, {width}): void => addHedge(builder, {length: width}),
  flowerBed: (builder, {width}): void => addFlowerBed(builder, {length: width}),
} satisfies Record<string, BuildStructure>;

export type StructureId = keyof typeof STRUCTURES;
