import type {Brief} from '@veduta/domain/brief';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {addHouses} from '@veduta/painter/compose/houses/addHouses';
import type {House} from '@veduta/painter/compose/houses/packHouses';
import {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {addBoats} from '@veduta/painter/compose/life/boats';
import {addPedestrians} from '@veduta/painter/compose/life/people';
import {addRailway} from '@veduta/painter/compose/life/railway';
import {addGroundDecorations} from '@veduta/painter/compose/life/seasonalLife';
import {plantRemainingGround, populateStreets} from '@veduta/painter/compose/life/streetFurniture';
import {addTraffic} from '@veduta/painter/compose/life/traffic';
import {plantHills} from '@veduta/painter/compose/life/trees';
import {addLighthouse, populateWaterside} from '@veduta/painter/compose/life/waterside';
import {addWindFarm} from '@veduta/painter/compose/plots/farmland';
import {PlotFinder} from '@veduta/painter/compose/plots/findPlot';
import {addLandmarks, addParks, populateLandmarkGrounds} from '@veduta/painter/compose/plots/landmarkGrounds';
import {addRunway, populateOpenLand} from '@veduta/painter/compose/plots/openLand';
import {addEventSquare, addPocketParks, fillPlots} from '@veduta/painter/compose/plots/plotUses';
import {chooseSite} from '@veduta/painter/compose/sites/chooseSite';
import {createSubjects} from '@veduta/painter/compose/sites/subjects';
import {createVisibilityTest} from '@veduta/painter/compose/sites/visibility';
import {measureSkyline, type Skyline} from '@veduta/painter/compose/sky/skyline';
import {composeTabletopSky} from '@veduta/painter/compose/sky/tabletopSky';
import {composeTownSky} from '@veduta/painter/compose/sky/townSky';
import {createStreetNetwork} from '@veduta/painter/compose/streets/streetNetwork';
import {addStreetWorks} from '@veduta/painter/compose/streets/streetWorks';
import {cutSideCanals} from '@veduta/painter/compose/terrain/sideCanals';
import {zoomToIsland} from '@veduta/painter/compose/surroundings/zoomToIsland';
import {zoomToLandmarks} from '@veduta/painter/compose/surroundings/zoomToLandmarks';
import {zoomToPlinth} from '@veduta/painter/compose/surroundings/zoomToPlinth';
import {createTopography} from '@veduta/painter/compose/terrain/topography';
import {traceGround} from '@veduta/painter/compose/terrain/traceGround';
import {addTerraceStairs, addTownWall} from '@veduta/painter/compose/terrain/walls';
import type {Town} from '@veduta/painter/compose/town/town';
import {hashSeed, type Random} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';

/** What every staging starts from. */
export interface StagingInput extends Pick<Layout, 'base' | 'camera' | 'wind'> {
  brief: Brief;
  town: Town;
  random: Random;
}

export type StagedScene = Pick<Layout, 'ground' | 'objects' | 'movers' | 'sky'> & Partial<Pick<Layout, 'camera' | 'crops'>>;

/** Fixes the landmarks first, then the land around them, then the streets between them. */
function createLayoutBuilder({brief, town, camera, random}: StagingInput): LayoutBuilder {
  const projection = createProjection(camera);
  // Each town starts its cycle of plans elsewhere, so that towns do not share a plan at one seed.
  const planSeed = brief.seed + hashSeed(brief.place.id, 'plan');
  const chosenSite = chooseSite({town, subjects: createSubjects(town, brief.seed, camera), random}, planSeed, projection);
  const site = town.hasCanals && chosenSite.plan.crossings.length > 0 ? cutSideCanals(chosenSite, projection) : chosenSite;
  const topography = createTopography(site, town);
  return new LayoutBuilder(town, site, topography, createStreetNetwork(site, topography, town, projection, random), projection, random);
}

/** Adds the squares and houses of a town, and returns the houses. */
function addSettlement(builder: LayoutBuilder, plotFinder: PlotFinder): House[] {
  addWindFarm(builder);
  addGroundDecorations(builder);
  addEventSquare(builder, plotFinder);
  addPocketParks(builder, plotFinder);
  return addHouses(builder);
}

function frameTown({base, camera, brief}: StagingInput, {site}: LayoutBuilder, getSkyline: Skyline): Pick<Layout, 'camera' | 'crops'> | undefined {
  if (base === 'plinth') return zoomToPlinth(camera, site.placements);
  if (base === 'island') return zoomToIsland(camera, site.placements);
  return base === 'landscape' ? zoomToLandmarks(camera, site.placements, brief.style, getSkyline) : undefined;
}

/** Composes a town on a square of land. Each step takes ground from what the earlier ones left, so the order is one of importance. */
export function composeDiorama(input: StagingInput): StagedScene {
  const builder = createLayoutBuilder(input);
  const plotFinder = new PlotFinder(builder);

  addStreetWorks(builder);
  addLandmarks(builder);
  addRailway(builder);
  addTerraceStairs(builder);
  addTownWall(builder);
  addLighthouse(builder);
  addParks(builder);
  addRunway(builder);
  const houses = input.town.isSettled ? addSettlement(builder, plotFinder) : [];
  const isVisible = createVisibilityTest(builder, houses);
  addTraffic(builder, isVisible);
  if (input.town.isSettled) fillPlots(builder, plotFinder);
  else populateOpenLand(builder);

  populateLandmarkGrounds(builder);
  populateWaterside(builder);
  populateStreets(builder, input.wind.yaw);
  plantRemainingGround(builder);
  plantHills(builder);
  addPedestrians(builder);
  addBoats(builder, isVisible);

  const getSkyline = measureSkyline(builder, houses);
  const framing = frameTown(input, builder, getSkyline);
  const sky =
    input.base === 'plinth'
      ? composeTabletopSky(builder, input.brief, getSkyline, framing?.camera.viewport)
      : composeTownSky(builder, input.brief.phrase, getSkyline, framing?.camera.viewport);
  return {ground: traceGround(builder), objects: builder.objects, movers: builder.movers, sky, ...framing};
}
