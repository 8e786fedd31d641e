import type {Brief, PlaceFacts, Terrain} from '@veduta/domain/brief';
import type {DestinationKind} from '@veduta/domain/place';
import type {Decoration} from '@veduta/painter/compose/decorations/decorations';
import type {FurnishingId} from '@veduta/painter/compose/life/props';
import type {Biome} from '@veduta/painter/compose/town/climate';
import {includesCode} from '@veduta/painter/compose/town/countries';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import type {Town} from '@veduta/painter/compose/town/town';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import {DESTINATION_CENTREPIECES, type DestinationCentrepieceId} from '@veduta/painter/models/houses/destinations';
import {type Color, hashSeed} from '@veduta/painter/models/kit';
import type {TreeSpecies} from '@veduta/painter/models/nature/trees';
import type {CutoutId} from '@veduta/painter/models/paper/registry';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** The population of the settlement that stands for each kind of place. */
const PICTURED_POPULATIONS: Record<DestinationKind, number> = {park: 0, airport: 0, island: 3_000, region: 3_500, resort: 6_000};
const TROPICAL_BIOMES: readonly Biome[] = ['rainforest', 'savanna', 'highland'];
const SKIING_BIOMES: readonly Biome[] = ['temperate', 'boreal', 'tundra', 'steppe'];
const WOODED_BIOMES: readonly Biome[] = ['rainforest', 'subtropical', 'temperate', 'boreal', 'highland', 'mediterranean'];
const SAFARI_COUNTRIES = 'KE TZ UG RW ZM ZW BW NA ZA MZ MW SZ AO SS TD CM';
const BEAR_COUNTRIES = 'US CA RU RO SK SI FI SE';
/** Their parks are known for bare red rock, although many lie high enough for a milder climate class. */
const RED_ROCK_STATES = 'AZ UT NV NM';
const HOT_DESERT_CLIMATE = 'BWh';
const UNSETTLED_CROWD_FACTOR = 0.3;
const TRAIL_COLOR: Color = 0xc8a878;
const APRON_COLOR: Color = 0xb0b2b8;
const DEPARTING_AIRLINER: Decoration = {model: {type: 'fixture', id: 'climbingAirliner'}, radius: 11, height: 9};

/** The models that only a settlement has. */
const URBAN_MODEL_IDS: readonly string[] = [
  'streetLamp',
  'marketStall',
  'parasol',
  'carousel',
  'fountain',
  'bandstand',
  'planter',
  'candelabra',
  'flowerCart',
  'flagpole',
  'beachHut',
  'balustrade',
  'hedge',
  'flowerBed',
  'flowerHedge',
  'bunting',
  'stringLights',
  'bulbGarland',
  'tunnel',
] satisfies (FurnishingId | StructureId | CutoutId)[];

function getPicturedTerrain({place: {kind, terrain}, view}: Brief): Terrain {
  if (kind === 'island') return {...terrain, coast: true, river: false, lake: false};
  // A runway needs dry, level land. A skyline is seen across water.
  if (kind === 'airport' && view !== 'skyline') return {...terrain, coast: false, river: false, lake: false, relief: 'flat'};
  return terrain;
}

function getPicturedClimate({kind, country, regionCode, climate}: PlaceFacts): string {
  return kind === 'park' && country === 'US' && includesCode(RED_ROCK_STATES, regionCode) ? HOT_DESERT_CLIMATE : climate;
}

/** Replaces the facts of an island, a region, a park, a resort or an airport with those of the spot that its picture shows. */
export function applyPlaceKind(brief: Brief): Brief {
  const {place} = brief;
  if (!place.kind || brief.landmarkIds.length > 0) return brief;
  return {...brief, neighborhood: null, place: {...place, population: PICTURED_POPULATIONS[place.kind], terrain: getPicturedTerrain(brief), climate: getPicturedClimate(place)}};
}

function listWildlife({country, biome, houseKits}: Town): FurnishingId[] {
  if (includesCode(SAFARI_COUNTRIES, country)) return ['elephant', 'giraffe', 'deer'];
  if (biome === 'desert' && ['medina', 'arabian', 'sahelian', 'persian'].includes(houseKits[0])) return ['camel'];
  return includesCode(BEAR_COUNTRIES, country) && SKIING_BIOMES.includes(biome) ? ['deer', 'deer', 'bear'] : ['deer'];
}

function listCentrepieces({houseKits: [kit]}: Town, place: PlaceFacts, id: DestinationCentrepieceId): LandmarkInstance[] {
  return [{reference: {type: 'centrepiece', kit, id}, landmark: DESTINATION_CENTREPIECES[id], seed: hashSeed(place.id, id)}];
}

/** Takes the farms, fairs and festivals out of a town. */
function removeSettlement(town: Town): Town {
  return {
    ...town,
    isSettled: false,
    hasCanals: false,
    setting: 'pasture',
    vegetation: {...town.vegetation, crops: []},
    activity: {...town.activity, event: 'none', crowd: town.activity.crowd * UNSETTLED_CROWD_FACTOR},
    decorations: {garland: null, ground: [], sky: []},
  };
}

function describePark(town: Town, place: PlaceFacts): Town {
  const {biome, palette, transport} = town;
  const wilderness = removeSettlement(town);
  const wildlife = listWildlife(town);
  const trees = listWildTrees(town);
  const isTropical = TROPICAL_BIOMES.includes(biome) || wildlife.includes('elephant');
  return {
    ...wilderness,
    setting: WOODED_BIOMES.includes(biome) && !trees.includes('acacia') ? 'woods' : 'pasture',
    landmarks: listCentrepieces(town, place, isTropical ? 'safariLodge' : 'lodge'),
    palette: {...palette, paving: TRAIL_COLOR, plaza: TRAIL_COLOR, lawn: palette.meadow},
    vegetation: {...wilderness.vegetation, trees, streetTree: trees[0]},
    transport: {...transport, typicalBoats: [], isCarFree: true},
    wildlife,
    outdoorProps: [...(isTropical ? [] : (['cabin'] as const)), 'campsite', 'boulders', ...wildlife],
  };
}

/** Leaves out the species that only people plant. */
function listWildTrees({country, biome, vegetation: {trees}}: Town): readonly TreeSpecies[] {
  if (biome === 'savanna' || includesCode(SAFARI_COUNTRIES, country)) return ['acacia', 'acacia', 'scrub'];
  if (biome === 'desert') return trees.filter(species => species !== 'datePalm');
  return trees.map(species => (species === 'cherry' || species === 'cypress' ? 'conifer' : species));
}

function describeAirport(town: Town, place: PlaceFacts): Town {
  const airfield = removeSettlement(town);
  return {
    ...airfield,
    landmarks: listCentrepieces(town, place, 'terminal'),
    palette: {...town.palette, paving: APRON_COLOR, plaza: APRON_COLOR},
    transport: {...town.transport, typicalVehicles: ['bus'], commonVehicles: ['van', 'car']},
    activity: {...airfield.activity, crowd: 0},
    decorations: {...airfield.decorations, sky: town.activity.isStormy ? [] : [DEPARTING_AIRLINER]},
    outdoorProps: ['airliner', 'hangar', 'airliner'],
  };
}

function describeResort(town: Town, place: PlaceFacts): Town {
  const {terrain, biome} = town;
  const isSkiResort = town.isAlpine || (terrain.relief === 'mountains' && !terrain.coast && SKIING_BIOMES.includes(biome));
  if (isSkiResort) return {...town, setting: 'woods', houseKits: ['alpine'], landmarks: listCentrepieces(town, place, 'skiLodge')};
  return {...town, setting: 'woods', beachProbability: 1, landmarks: listCentrepieces(town, place, 'resortHotel')};
}

function describeIsland(town: Town, place: PlaceFacts): Town {
  const vegetation = {...town.vegetation, trees: town.vegetation.trees.map(species => (species === 'acacia' ? 'coconutPalm' : species))};
  return {...town, setting: 'woods', hasCanals: false, beachProbability: 1, vegetation, landmarks: listCentrepieces(town, place, 'lightStation')};
}

const DESTINATION_DESCRIBERS: Record<DestinationKind, (town: Town, place: PlaceFacts) => Town> = {
  park: describePark,
  airport: describeAirport,
  resort: describeResort,
  island: describeIsland,
  region: town => ({...town, setting: town.setting === 'woods' ? 'fields' : town.setting}),
};

/** Adapts an unlisted town to the kind of its place, if that has one. */
export function describeDestination(town: Town, place: PlaceFacts): Town {
  return place.kind && !town.isListed ? DESTINATION_DESCRIBERS[place.kind]({...town, kind: place.kind}, place) : town;
}

/** Tells whether `model` belongs in the town's pictures. Every staging leaves out those that do not. */
export function allowsModel(town: Town, model: ModelReference): boolean {
  return town.isSettled || !('id' in model && URBAN_MODEL_IDS.includes(model.id));
}
