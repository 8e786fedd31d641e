import type {HouseKitId} from '@veduta/atlas/listedCity';
import type {PlaceFacts} from '@veduta/domain/brief';
import {findByCountry} from '@veduta/painter/compose/town/countries';
import {hasSkyline} from '@veduta/painter/compose/town/towers';
import {hasRailways} from '@veduta/painter/compose/town/transport';
import type {Centrepiece, Faith} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {hashSeed, type Landmark, Random, type Range} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** What a scene is built around: a listed city's landmark, or another town's centrepiece. */
export interface LandmarkInstance {
  reference: Extract<ModelReference, {type: 'landmark' | 'centrepiece'}>;
  landmark: Landmark;
  seed: number;
}

/** The faith whose buildings mark a country's towns. A country that is not here gets civic centrepieces only. */
const COUNTRIES_BY_FAITH: Record<Faith, string> = {
  christian:
    'FR LU GB IE IM JE GG FK SH NL BE NO SE FI DK IS FO GL AX SJ EE PM CH LI AD DE AT CZ SK PL HU SI HR LV LT IT ES PT MC SM VA MT GI US CA AU NZ NF ' +
    'MX GT SV HN NI CR PA CO VE EC PE BO CL AR UY PY BR CU CV ST JM HT DO PR BS BB TT AG DM GD KN LC VC AI AW BQ CW SX MF BL GP MQ MS KY TC VG VI BM BZ GF RE SC ' +
    'FJ PG SB VU NC PF WS AS TO TV KI NR MH FM PW GU MP CK NU TK WF PH TL GH LR CF GQ GA CG CD AO ZM ZW MW KE UG RW BI SS NA BW ZA LS SZ MG',
  orthodox: 'RU UA BY MD RO BG RS GE AM GR CY ME MK ET',
  muslim: 'TR XK AZ MA DZ TN LY EG EH MR SD SA YE OM AE QA BH KW IQ IR JO SY PS AF UZ TM TJ KG DJ SO SN GM GN ML NE KM YT PK BD MY ID BN MV',
  hindu: 'IN NP',
  buddhist: 'TH VN LA KH MM LK BT CN TW HK MO KR KP JP MN',
};

/** By country and GeoNames admin1 code. Null stands for a faith that no kit models. */
const REGIONAL_FAITHS: Record<string, Faith | null> = {
  'ID.02': 'hindu', // Bali
  'ID.18': 'christian', // East Nusa Tenggara
  'ID.36': 'christian', // Papua
  'IN.12': 'muslim', // Jammu and Kashmir
  'IN.18': 'christian', // Meghalaya
  'IN.20': 'christian', // Nagaland
  'IN.23': null, // Punjab
  'IN.31': 'christian', // Mizoram
  'CN.13': 'muslim', // Xinjiang
  'RU.12': 'muslim', // Chechnya
  'RU.17': 'muslim', // Dagestan
  'RU.19': 'muslim', // Ingushetia
};

/** GeoNames ids of cities that are holy as a whole, whatever the picture shows of them. */
const HOLY_CITY_IDS = {
  mecca: '104515',
  medina: '109223',
  jerusalem: '281184',
  varanasi: '1253405',
  amritsar: '1278710',
  karbala: '94824',
  najaf: '98860',
  qom: '119208',
  lhasa: '1280737',
};

/** The populations that a centrepiece suits, where it does not suit all. */
const POPULATION_RANGES: Partial<Record<string, Range>> = {
  waterTower: [0, 15_000],
  windmill: [0, 15_000],
  assemblyHall: [0, 15_000],
  museum: [15_000, Infinity],
  railwayStation: [20_000, Infinity],
  playhouse: [30_000, Infinity],
  // Anyone who lives in a large city knows that it has no such castle or tower.
  ...Object.fromEntries(['castle', 'castleKeep', 'chateau', 'citadel', 'fort', 'kasbah', 'palace', 'decoTower', 'cinema'].map(id => [id, [0, 150_000]])),
};
/** Of the high-rise kit. Its towers are retired, since they were taken for real landmarks, but stored layouts still name them. */
const METROPOLITAN_CENTREPIECES = ['arena', 'concertHall'];
/** These are too low or too plain to lead a picture. */
const SUPPORTING_CENTREPIECES = ['assemblyHall', 'cinema', 'earthPalace', 'waterTower'];
const MIN_POPULATION_FOR_TWO_CIVIC_BUILDINGS = 8_000;
const WORSHIP_PROBABILITIES = {town: 0.7, metropolis: 0.3};

export function getFaith({country, regionCode}: PlaceFacts): Faith | null {
  const regionKey = `${country}.${regionCode}`;
  return regionKey in REGIONAL_FAITHS ? REGIONAL_FAITHS[regionKey] : (findByCountry(COUNTRIES_BY_FAITH, country) ?? null);
}

function getCentrepiece(place: PlaceFacts, kit: HouseKitId, id: string): LandmarkInstance & {landmark: Centrepiece} {
  return {reference: {type: 'centrepiece', kit, id}, landmark: getHouseKit(kit).centrepieces[id], seed: hashSeed(place.id, id)};
}

function suitsPlace(id: string, {population, country}: PlaceFacts): boolean {
  const [min, max] = POPULATION_RANGES[id] ?? [0, Infinity];
  return population >= min && population <= max && (id !== 'railwayStation' || hasRailways(country));
}

/** A civic building leads, and a place of worship only ever stands beside it. The place id alone decides, so that every picture of a town agrees. */
export function chooseCentrepieces(place: PlaceFacts, kit: HouseKitId): LandmarkInstance[] {
  const random = new Random(hashSeed(place.id, 'centrepieces'));
  const ids = Object.keys(getHouseKit(kit).centrepieces).filter(id => suitsPlace(id, place));
  const candidates = random.shuffleItems(ids).map(id => getCentrepiece(place, kit, id));
  const civic = candidates.filter(({landmark}) => !landmark.faith);
  const lead = civic.find(({reference}) => !SUPPORTING_CENTREPIECES.includes(reference.id)) ?? civic[0];
  const otherCivic = civic.filter(candidate => candidate !== lead);
  const worship = candidates.find(({landmark}) => landmark.faith === getFaith(place));

  if (worship && random.nextBoolean(WORSHIP_PROBABILITIES[hasSkyline(place) ? 'metropolis' : 'town'])) return [lead, worship];
  if (hasSkyline(place)) return [lead, getCentrepiece(place, 'highRise', random.pickItem(METROPOLITAN_CENTREPIECES))];
  return place.population >= MIN_POPULATION_FOR_TWO_CIVIC_BUILDINGS ? [lead, ...otherCivic.slice(0, 1)] : [lead];
}

export function getLandmarkInstance(id: string): LandmarkInstance {
  return {reference: {type: 'landmark', id}, landmark: getLandmark(id), seed: 0};
}

/** Tells whether a picture shows a place of worship, a tomb or a holy city. */
export function isSacredPlace({id}: PlaceFacts, instances: readonly LandmarkInstance[]): boolean {
  return Object.values(HOLY_CITY_IDS).includes(id) || instances.some(({landmark}) => landmark.isSacred === true || (landmark as Centrepiece).faith !== undefined);
}
