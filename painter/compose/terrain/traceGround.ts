import {tracePolygons} from '@veduta/painter/compose/geometry/contours';
import {createBoxField, type Field, uniteFields} from '@veduta/painter/compose/geometry/fields';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {LAWN_HEIGHT} from '@veduta/painter/compose/plots/gardens';
import {hasRaisedBanks} from '@veduta/painter/compose/sites/subjects';
import {HALF_ROAD_WIDTH} from '@veduta/painter/compose/streets/clipStreet';
import {listGorgeRoads} from '@veduta/painter/compose/streets/gorgeRoad';
import {listMarkings} from '@veduta/painter/compose/streets/markings';
import {TERRACE_HEIGHT} from '@veduta/painter/compose/terrain/terraces';
import {LAND, ROAD, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Ground, Slab} from '@veduta/painter/models/ground/groundSchema';
import {createLandGrid} from '@veduta/painter/models/ground/landGrid';
import {clamp, interpolate, mixColors, type Range, sampleNoise, scaleColor, type Surface} from '@veduta/painter/models/kit';

const ASPHALT: Surface = {color: 0x7c8190, material: 'road'};
const ICE: Surface = {color: 0xb4dcf0, material: 'ice'};
const SOIL: Surface = {color: 0x8c7058, material: 'soil'};

const PAVEMENT_HEIGHT = 0.03;
const PLAZA_HEIGHT = 0.06;
const TRAIL_HALF_WIDTHS: Range = [1.2, 2];
const KERB_WIDTH = 0.28;
/** A narrower strip would fall between the samples of a grid. */
const PARAPET_HALF_WIDTH = 0.55;
const PARAPET_HEIGHT = 0.45;
/** Foam and shallows reach no further from the waterline. */
const MAX_SHORE_DISTANCE = 12;

function isCobbled({town}: LayoutBuilder): boolean {
  return town.character === 'oldTown' || town.transport.isCarFree;
}

function getLandSurface({town, isRural}: LayoutBuilder): Surface {
  if (!isRural) return {color: town.palette.paving, material: 'paving'};
  return {color: town.palette.meadow, material: town.biome === 'desert' ? 'sand' : 'grass'};
}

function traceLandAndWater(builder: LayoutBuilder): Slab[] {
  const {topography, site, town, streets} = builder;
  const {water, waterline, isFrozen} = topography;
  const {palette} = town;
  const hasQuay = site.plan.waterType !== 'none' && site.plan.shore === 'quay';
  const wall: Surface = builder.isRural && !hasQuay ? SOIL : {color: palette.wall, material: 'masonry'};
  const slabs: Slab[] = [{surface: getLandSurface(builder), wall, bottom: LAND.bottom, top: 0, polygons: tracePolygons((x, z) => -water(x, z))}];
  if (site.plan.waterType !== 'none') {
    const surface: Surface = isFrozen ? ICE : {color: palette.water, material: 'water'};
    slabs.push({surface, bottom: LAND.bottom, top: WATER_LEVEL, polygons: tracePolygons((x, z) => waterline(x, z) - 1, 0.2)});
  }
  if (hasQuay) {
    const parapet: Field = (x, z) => Math.max(Math.abs(water(x, z) - 0.3) - PARAPET_HALF_WIDTH, HALF_ROAD_WIDTH + 0.9 - streets.getDistance(x, z));
    slabs.push({surface: {color: palette.trim, material: 'stone'}, bottom: -0.2, top: PARAPET_HEIGHT, polygons: tracePolygons(parapet, 0.1)});
  }
  return slabs;
}

function traceTerraces(builder: LayoutBuilder): Slab[] {
  const {palette} = builder.town;
  return builder.topography.terraces.flatMap((terrace, index): Slab[] => {
    const top = (index + 1) * TERRACE_HEIGHT;
    const parapet: Field = (x, z) => Math.max(Math.abs(terrace(x, z) + 0.35) - PARAPET_HALF_WIDTH, -builder.obstacles.sample(x, z) - 0.3);
    return [
      {surface: getLandSurface(builder), wall: {color: palette.wall, material: 'masonry'}, bottom: top - TERRACE_HEIGHT, top, polygons: tracePolygons(terrace)},
      {surface: {color: palette.trim, material: 'stone'}, bottom: top - 0.5, top: top + PARAPET_HEIGHT, polygons: tracePolygons(parapet)},
    ];
  });
}

/** Traces a thin layer that lies on the land and on each terrace. */
function traceLayer({topography}: LayoutBuilder, surface: Surface, height: number, field: Field): Slab[] {
  const {terraces, getLevel} = topography;
  const polygons = tracePolygons((x, z) => terraces.reduce((distance, terrace) => Math.max(distance, 0.8 - Math.abs(terrace(x, z))), field(x, z)), 0.05);
  const levels = polygons.map(([outline]) => getLevel(...outline[0]));
  return [...new Set(levels)].map(level => ({surface, bottom: level, top: level + height, polygons: polygons.filter((_polygon, index) => levels[index] === level)}));
}

/** The road that leads to a gorge bridge over the highest terrace. */
function traceRimRoad(builder: LayoutBuilder): Slab[] {
  const {terraces} = builder.topography;
  const getRoadDistance = uniteFields(listGorgeRoads(builder).map(createBoxField));
  return traceLayer(builder, ASPHALT, ROAD.top, (x, z) => Math.max(getRoadDistance(x, z), terraces[terraces.length - 1](x, z)));
}

function traceTrails({streets, topography, town}: LayoutBuilder): Slab[] {
  const trail: Field = (x, z) => Math.max(streets.getDistance(x, z) - interpolate(...TRAIL_HALF_WIDTHS, sampleNoise(x / 5, z / 5)), -topography.water(x, z));
  return [{surface: {color: town.palette.plaza, material: 'sand'}, bottom: 0, top: ROAD.top, polygons: tracePolygons(trail, 0.03)}];
}

function traceSurfaces(builder: LayoutBuilder): Slab[] {
  const {topography, streets, town, site, getLawnDistance} = builder;
  const {palette} = town;
  const sidewalkWidth = town.size === 'village' ? 0.5 : 1.6;
  const promenadeWidth = site.plan.shore === 'bank' ? 0 : 3.6;
  const pavement: Field = (x, z) =>
    Math.max(
      -topography.water(x, z),
      Math.min(builder.pavements.sample(x, z), streets.getDistance(x, z) - HALF_ROAD_WIDTH - sidewalkWidth, topography.water(x, z) - promenadeWidth + 0.05),
    );
  const plaza: Field = (x, z) => Math.max(builder.plazas.sample(x, z), 0.6 - builder.getClearance(x, z));
  const road: Field = (x, z) => Math.max(streets.getDistance(x, z) - HALF_ROAD_WIDTH, -topography.water(x, z));
  const roadSurface: Surface = isCobbled(builder) ? {color: mixColors(scaleColor(palette.paving, 0.74), ASPHALT.color, 0.2), material: 'paving'} : ASPHALT;
  return [
    ...(builder.isRural ? traceLayer(builder, {color: palette.paving, material: 'paving'}, PAVEMENT_HEIGHT, pavement) : []),
    ...traceLayer(builder, {color: palette.plaza, material: 'paving'}, PLAZA_HEIGHT, plaza),
    {surface: roadSurface, bottom: 0, top: ROAD.top, polygons: tracePolygons(road, 0.03)},
    ...(hasRaisedBanks(town.landmarks) ? traceRimRoad(builder) : []),
    ...(builder.isRural ? [] : traceLayer(builder, {color: palette.trim, material: 'stone'}, LAWN_HEIGHT - 0.05, (x, z) => getLawnDistance(x, z) - KERB_WIDTH)),
    ...traceLayer(builder, {color: palette.lawn, material: town.environment.isArid ? 'sand' : 'grass'}, LAWN_HEIGHT, getLawnDistance),
  ];
}

/** Converts a finished builder's distance fields into the polygons and grids that a layout stores. */
export function traceGround(builder: LayoutBuilder): Ground {
  const {topography, site, town} = builder;
  const {waterline, shoreWidth, relief} = topography;
  const shoreSurface: Surface =
    site.plan.shore === 'beach' ? {color: town.palette.sand, material: 'sand'} : {color: mixColors(town.palette.meadow, town.palette.sand, 0.45), material: 'sand'};
  const getShoreDistance: Field = (x, z) => clamp(waterline(x, z), -MAX_SHORE_DISTANCE, MAX_SHORE_DISTANCE);
  return {
    plinthColor: town.palette.plinth,
    slabs: [...traceLandAndWater(builder), ...traceTerraces(builder), ...(town.kind === 'park' ? traceTrails(builder) : traceSurfaces(builder))].filter(
      slab => slab.polygons.length > 0,
    ),
    markings: isCobbled(builder) ? [] : listMarkings(builder.streets),
    shoreDistances: site.plan.waterType === 'none' ? null : createLandGrid(getShoreDistance),
    shore: shoreWidth > 0 ? {surface: shoreSurface, width: shoreWidth} : null,
    relief,
  };
}
