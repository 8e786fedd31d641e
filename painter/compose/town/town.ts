import {getListedCity} from '@veduta/atlas/listedCities';
import type {HouseKitId, ListedCity} from '@veduta/atlas/listedCity';
import type {Brief, NeighborhoodCharacter, PlaceFacts, Terrain} from '@veduta/domain/brief';
import {chooseDecorations, type Decorations} from '@veduta/painter/compose/decorations/decorations';
import {QUALITY_PROFILES, type QualityProfile} from '@veduta/painter/compose/qualityProfile';
import {chooseViewpoint, type Viewpoint} from '@veduta/painter/compose/sites/viewpoint';
import {type Activity, getActivity} from '@veduta/painter/compose/town/activity';
import {type Biome, getBeachProbability, getBiome, getFoliageState} from '@veduta/painter/compose/town/climate';
import {includesCode} from '@veduta/painter/compose/town/countries';
import {describeEnvironment} from '@veduta/painter/compose/town/environment';
import {chooseHouseKit} from '@veduta/painter/compose/town/houseKits';
import {chooseCentrepieces, getLandmarkInstance, isSacredPlace, type LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {createPalette, PLINTH_COLORS, type TownPalette} from '@veduta/painter/compose/town/palette';
import {chooseTransport, type Transport} from '@veduta/painter/compose/town/transport';
import {chooseVegetation, type Vegetation} from '@veduta/painter/compose/town/vegetation';
import {chooseWaterColor} from '@veduta/painter/compose/town/waterColor';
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

const MIN_POPULATIONS = {town: 4_000, city: 50_000, towerDistrict: 200_000, skyline: 1_000_000, signatureTower: 5_000_000};
/** Where a city of 200,000 already has a skyline. */
const HIGH_RISE_COUNTRIES = 'US CA AU BR AR CL UY CO CN HK MO TW KR JP SG MY AE QA KW BH IL PA';
const LOW_RISE_KITS: readonly HouseKitId[] = ['sahelian', 'medina', 'himalayan'];

/** Seeds cycle through these, which changes the colour of a whole picture. */
const SETTINGS_BY_SIZE: Record<TownSize, readonly Setting[]> = {
  village: ['fields', 'woods', 'pasture', 'fields', 'orchards'],
  town: ['fields', 'urban', 'woods', 'orchards', 'urban'],
  city: ['urban'],
};

function getSize(population: number): TownSize {
  if (population >= MIN_POPULATIONS.city) return 'city';
  return population >= MIN_POPULATIONS.town ? 'town' : 'village';
}

function getSetting(size: TownSize, character: NeighborhoodCharacter | null, seed: number): Setting {
  const setting = SETTINGS_BY_SIZE[size][seed % SETTINGS_BY_SIZE[size].length];
  return character === 'leafy' && setting === 'urban' ? 'woods' : setting;
}

/** A neighborhood without a recorded character gets one from its name, among those that its town allows. */
function getCharacter({neighborhood, place}: Brief, {coast, river, lake}: Terrain): NeighborhoodCharacter | null {
  if (!neighborhood) return null;
  const characters: NeighborhoodCharacter[] = ['oldTown', 'leafy'];
  if (coast || river || lake) characters.push('waterfront');
  if (place.population >= MIN_POPULATIONS.city) characters.push('nightlife');
  if (place.population >= MIN_POPULATIONS.skyline) characters.push('towers');
  return neighborhood.character ?? new Random(hashSeed(neighborhood.name)).pickItem(characters);
}

function hasSkyline(place: PlaceFacts): boolean {
  const {population, country} = place;
  if (LOW_RISE_KITS.includes(chooseHouseKit(place))) return false;
  return population >= (includesCode(HIGH_RISE_COUNTRIES, country) ? MIN_POPULATIONS.towerDistrict : MIN_POPULATIONS.skyline);
}

function listLandmarkInstances({place, landmarkIds}: Brief, kit: HouseKitId): LandmarkInstance[] {
  if (landmarkIds.length > 0) return landmarkIds.map(getLandmarkInstance);
  const hasSignatureTower = hasSkyline(place) && (includesCode(HIGH_RISE_COUNTRIES, place.country) || place.population >= MIN_POPULATIONS.signatureTower);
  return hasSignatureTower ? [chooseCentrepieces(place, 'highRise')[0], chooseCentrepieces(place, kit)[0]] : chooseCentrepieces(place, kit);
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
  const size = isListed ? 'city' : getSize(place.population);
  const terrain = city?.terrain ?? place.terrain;
  const character = getCharacter(brief, terrain);
  const houseKits = listHouseKits(place, city, character);
  const landmarks = listLandmarkInstances(brief, houseKits[0]);
  const profile = QUALITY_PROFILES[brief.quality];
  const biome = getBiome(place);
  const foliage = getFoliageState(brief);
  const {palette} = getHouseKit(houseKits[0]);
  const plinth = isListed ? palette.plinth : new Random(hashSeed(place.id, 'plinth')).pickItem(PLINTH_COLORS);
  const activity = getActivity(brief, {character, hasOpenWater: terrain.coast || terrain.lake, isSolemn: isSacredPlace(place, landmarks)});
  return {
    country: place.country,
    size,
    setting: getSetting(size, character, brief.seed),
    isListed,
    terrain,
    hasCanals: city ? (city.hasCanals ?? false) : place.country === 'NL' && !terrain.coast,
    beachProbability: city ? Number(city.hasBeach ?? false) : getBeachProbability(biome, size),
    biome,
    character,
    landmarks,
    viewpoint: chooseViewpoint(brief, landmarks),
    houseKits,
    palette: createPalette({...palette, plinth, water: chooseWaterColor(place.id, terrain, biome)}, biome, foliage),
    vegetation: chooseVegetation({...place, terrain}, biome, foliage),
    transport: chooseTransport(place, city),
    activity,
    decorations: chooseDecorations(brief, activity),
    environment: describeEnvironment(brief, character),
    profile,
    propDensity: profile.propDensity,
  };
}
