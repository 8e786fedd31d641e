import type {HouseKitId} from '@veduta/atlas/listedCity';
import type {PlaceFacts} from '@veduta/domain/brief';
import {findByCountry} from '@veduta/painter/compose/town/countries';
import type {Centrepiece, Faith} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {hashSeed, type Landmark, Random} from '@veduta/painter/models/kit';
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

/** These would misrepresent a large town. */
const RURAL_CENTREPIECES = ['waterTower', 'windmill', 'assemblyHall'];
const MAX_RURAL_POPULATION = 15_000;
const MIN_POPULATION_FOR_TWO_CENTREPIECES = 8_000;

export function getFaith({country, regionCode}: PlaceFacts): Faith | null {
  const regionKey = `${country}.${regionCode}`;
  return regionKey in REGIONAL_FAITHS ? REGIONAL_FAITHS[regionKey] : (findByCountry(COUNTRIES_BY_FAITH, country) ?? null);
}

/** The place id alone decides, so that a town stays itself from picture to picture. */
export function chooseCentrepieces(place: PlaceFacts, kit: HouseKitId): LandmarkInstance[] {
  const faith = getFaith(place);
  const suitable = Object.entries(getHouseKit(kit).centrepieces)
    .filter(([, centrepiece]) => !centrepiece.faith || centrepiece.faith === faith)
    .filter(([id]) => place.population <= MAX_RURAL_POPULATION || !RURAL_CENTREPIECES.includes(id));
  const random = new Random(hashSeed(place.id, 'centrepieces'));
  const shuffled = random.shuffleItems(suitable);
  // Most towns are built around their place of worship.
  const prefersWorship = random.nextBoolean(0.55);
  const first = shuffled.find(([, centrepiece]) => prefersWorship && centrepiece.faith) ?? shuffled[0];
  const others = shuffled.filter(entry => entry !== first);
  const second = others.find(([, centrepiece]) => centrepiece.faith !== first[1].faith) ?? others.at(0);
  const chosen = second && place.population >= MIN_POPULATION_FOR_TWO_CENTREPIECES ? [first, second] : [first];
  return chosen.map(([id, landmark]) => ({reference: {type: 'centrepiece', kit, id}, landmark, seed: hashSeed(place.id, id)}));
}

export function getLandmarkInstance(id: string): LandmarkInstance {
  return {reference: {type: 'landmark', id}, landmark: getLandmark(id), seed: 0};
}

/** Tells whether a picture shows a place of worship, a tomb or a holy city. */
export function isSacredPlace({id}: PlaceFacts, instances: readonly LandmarkInstance[]): boolean {
  return Object.values(HOLY_CITY_IDS).includes(id) || instances.some(({landmark}) => landmark.isSacred === true || (landmark as Centrepiece).faith !== undefined);
}
