import {getListedCity} from '@veduta/atlas/listedCities';
import type {HouseKitId, ListedCity} from '@veduta/atlas/listedCity';
import type {Brief, NeighborhoodCharacter, PlaceFacts, Terrain} from '@veduta/domain/brief';
import type {DestinationKind} from '@veduta/domain/place';
import {chooseDecorations, type Decorations} from '@veduta/painter/compose/decorations/decorations';
import type {FurnishingId} from '@veduta/painter/compose/life/props';
import {QUALITY_PROFILES, type QualityProfile} from '@veduta/painter/compose/qualityProfile';
import {chooseViewpoint, type Viewpoint} from '@veduta/painter/compose/sites/viewpoint';
import {type Activity, getActivity} from '@veduta/painter/compose/town/activity';
import {type Biome, getBeachProbability, getBiome, getFoliageState, getMountainSnowLine, isAlpine} from '@veduta/painter/compose/town/climate';
import {describeDestination} from '@veduta/painter/compose/town/destinations';
import {describeEnvironment} from '@veduta/painter/compose/town/environment';
import {chooseHouseKit} from '@veduta/painter/compose/town/houseKits';
import {chooseCentrepieces, getLandmarkInstance, isSacredPlace, type LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {createPalette, PLINTH_COLORS, type TownPalette} from '@veduta/painter/compose/town/palette';
import {findTowerStyle, getMaxTowerStoreys, hasSkyline, MIN_SKYLINE_POPULATIONS} from '@veduta/painter/compose/town/towers';
import {chooseTransport, type Transport} from '@veduta/painter/compose/town/transport';
import {chooseVegetation, type Vegetation} from '@veduta/painter/compose/town/vegetation';
import {chooseWaterColor} from '@veduta/painter/compose/town/waterColor';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {type Environment, hashSeed, Random} from '@veduta/painter/models/kit';

/** What fills the ground between the houses. */
export type Setting = 'urban' | 'fields' | 'woods' | 'pasture' | 'orchards';

/** Everything that a brief's facts decide, before any staging arranges it. */
export interface Town {
  country: string;
  size: TownSize;
  setting: Setting;
  isListed: boolean;
  /** Null for an ordinary town. */
  kind: DestinationKind | null;
  /** False for a park or an airport, which have no houses, farms or street furniture. */
  isSettled: boolean;
  /** What stands about in place of houses where it is not settled. */
  outdoorProps: readonly FurnishingId[];
  /** Grazes in place of livestock. */
  wildlife: readonly FurnishingId[];
  terrain: Terrain;
  hasCanals: boolean;
  /** How often its sea, if it has one, meets a beach and not a quay. */
  beachProbability: number;
  biome: Biome;
  character: NeighborhoodCharacter | null;
  /** The best known first. */
  landmarks: readonly LandmarkInstance[];
  viewpoint: Viewpoint;
  /** The main kit, then any that are mixed in towards the back. */
  houseKits: readonly HouseKitId[];
  /** Of its tallest ordinary high-rise. */
  maxTowerStoreys: number;
  /** The fraction of its mountains' height above which snow lies. Null where they have none in this season. */
  mountainSnowLine: number | null;
  /** Its mountains, if it has any, rise above the trees and keep snow all year. */
  isAlpine: boolean;
  palette: TownPalette;
  vegetation: Vegetation;
  transport: Transport;
  activity: Activity;
  decorations: Decorations;
  environment: Environment;
  profile: QualityProfile;
  /** Scales the number of small things: 1 for Standard, more for Pro. */
  propDensity: number;
}

const MIN_POPULATIONS = {town: 4_000, city: 50_000};

/** Seeds cycle through these, which changes the colour of a whole picture. */
const SETTINGS_BY_SIZE: Record<TownSize, readonly Setting[]> = {
  village: ['fields', 'woods', 'pasture', 'fields', 'orchards'],
  town: ['fields', 'urban', 'woods', 'orchards', 'urban'],
  city: ['urban'],
};

/** A place with landmarks has visitors, and so at least the shops and streets of a town. */
function getSize(population: number, isListed: boolean): TownSize {
  if (population >= MIN_POPULATIONS.city) return 'city';
  return isListed || population >= MIN_POPULATIONS.town ? 'town' : 'village';
}

function getSetting(size: TownSize, character: NeighborhoodCharacter | null, seed: number): Setting {
  const setting = pickVariant(seed, SETTINGS_BY_SIZE[size]);
  return character === 'leafy' && setting === 'urban' ? 'woods' : setting;
}

/** A neighborhood without a recorded character gets one from its name, among those that its town allows. */
function getCharacter({neighborhood, place}: Brief, {coast, river, lake}: Terrain): NeighborhoodCharacter | null {
  if (!neighborhood) return null;
  const characters: NeighborhoodCharacter[] = ['oldTown', 'leafy'];
  if (coast || river || lake) characters.push('waterfront');
  if (place.population >= MIN_POPULATIONS.city) characters.push('nightlife');
  if (place.population >= MIN_SKYLINE_POPULATIONS.elsewhere) characters.push('towers');
  return neighborhood.character ?? new Random(hashSeed(neighborhood.name)).pickItem(characters);
}

function listHouseKits(place: PlaceFacts, city: ListedCity | null, character: NeighborhoodCharacter | null): HouseKitId[] {
  const kits = new Set(city?.houseKits ?? [chooseHouseKit(place)]);
  if (character === 'towers' || (!city && hasSkyline(place))) kits.add('highRise');
  if ((character === 'oldTown' || character === 'leafy') && kits.size > 1) kits.delete('highRise');
  return [...kits];
}

export function describeTown(brief: Brief): Town {
  const {place} = brief;
  const city = brief.listedCityId === null ? null : getListedCity(brief.listedCityId);
  const isListed = brief.landmarkIds.length > 0;
  const size = getSize(place.population, isListed);
  const terrain = city?.terrain ?? place.terrain;
  const character = getCharacter(brief, terrain);
  const houseKits = listHouseKits(place, city, character);
  const landmarks = isListed ? brief.landmarkIds.map(getLandmarkInstance) : chooseCentrepieces(place, houseKits[0]);
  const profile = QUALITY_PROFILES[brief.quality];
  const biome = getBiome(place);
  const foliage = getFoliageState(brief);
  const {palette} = getHouseKit(houseKits[0]);
  const plinth = isListed ? palette.plinth : new Random(hashSeed(place.id, 'plinth')).pickItem(PLINTH_COLORS);
  const activity = getActivity(brief, {character, hasOpenWater: terrain.coast || terrain.lake, isSolemn: isSacredPlace(place, landmarks)});
  const town: Town = {
    country: place.country,
    size,
    setting: getSetting(size, character, brief.seed),
    isListed,
    kind: null,
    isSettled: true,
    outdoorProps: [],
    wildlife: [],
    terrain,
    hasCanals: city ? (city.hasCanals ?? false) : place.country === 'NL' && !terrain.coast,
    beachProbability: city ? Number(city.hasBeach ?? false) : getBeachProbability(biome, size),
    biome,
    character,
    landmarks,
    viewpoint: chooseViewpoint(brief, landmarks),
    houseKits,
    maxTowerStoreys: getMaxTowerStoreys(place, isListed),
    isAlpine: isAlpine(place),
    mountainSnowLine: getMountainSnowLine(brief),
    palette: createPalette({...palette, plinth, water: chooseWaterColor(place.id, terrain, biome)}, biome, foliage),
    vegetation: chooseVegetation({...place, terrain}, biome, foliage),
    transport: chooseTransport(place, city),
    activity,
    decorations: chooseDecorations(brief, activity),
    environment: {...describeEnvironment(brief, character), towerStyle: findTowerStyle(place), paletteSeed: isListed ? undefined : hashSeed(place.id, 'palette')},
    profile,
    propDensity: profile.propDensity,
  };
  return describeDestination(town, place);
}
