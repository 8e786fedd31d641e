import type {ListedCity} from '@veduta/atlas/listedCity';
import type {PlaceFacts} from '@veduta/domain/brief';
import {includesCode} from '@veduta/painter/compose/town/countries';
import type {PropId} from '@veduta/painter/models/life/registry';

export interface Transport {
  /** What the place is known for. Each is shown before any common one. */
  typicalVehicles: readonly PropId[];
  commonVehicles: readonly PropId[];
  typicalBoats: readonly PropId[];
  drivesOnLeft: boolean;
  isCarFree: boolean;
}

const BOATS: readonly PropId[] = ['tourBoat', 'ferry', 'sailboat', 'gondola', 'junk', 'dhow', 'longtailBoat', 'paddleSteamer'];

const COUNTRIES_BY_VEHICLE: Partial<Record<PropId, string>> = {
  tukTuk: 'IN PK BD LK NP TH KH LA PH EG ET SD',
  scooter: 'IT GR VN TW TH ID MY KH LA MM PH IN PK NP CN MA BF BJ UG',
  bicycle: 'NL BE DK DE SE FI JP CN',
  minibus: 'NG GH CI SN GM GN SL ML BF NE TG BJ CM CD AO ZM ZW MW MZ TZ KE UG RW ET ZA MG BO PE GT HT TR',
  classicCar: 'CU',
  dhow: 'OM AE QA BH KW YE SA EG SD KE TZ MZ SO DJ KM',
  longtailBoat: 'TH KH LA MM VN MY ID PH BD',
  junk: 'CN HK MO',
};

const LEFT_HAND_TRAFFIC_COUNTRIES =
  'GB IE IM JE GG MT CY JP HK MO TH MY SG ID BN TL IN PK BD NP LK BT MV AU NZ PG FJ WS TO SB ZA NA BW ZW ZM MW MZ TZ KE UG LS SZ MU SC JM BS BB TT GY SR BM KY';

const MIN_POPULATION_FOR_BUSES = 20_000;

const RAILWAY_COUNTRIES = 'US CA AR GB IE FR BE NL LU DE AT CH IT ES PT DK SE NO FI EE LV LT PL CZ SK HU SI HR RS RO BG UA BY RU KZ UZ TR EG ZA IN PK BD TH VN CN KR JP TW AU';

export function hasRailways(country: string): boolean {
  return includesCode(RAILWAY_COUNTRIES, country);
}

function listNationalVehicles({country, population}: PlaceFacts): PropId[] {
  const vehicles = (Object.keys(COUNTRIES_BY_VEHICLE) as PropId[]).filter(id => includesCode(COUNTRIES_BY_VEHICLE[id] ?? '', country));
  if (population < MIN_POPULATION_FOR_BUSES) return vehicles;
  return [...vehicles, includesCode('GB IE HK', country) ? 'doubleDeckerBus' : 'bus'];
}

export function chooseTransport(place: PlaceFacts, city: ListedCity | null): Transport {
  const typical = city?.streetLife ?? listNationalVehicles(place);
  return {
    typicalVehicles: typical.filter(id => !BOATS.includes(id)),
    commonVehicles: ['car', 'car', 'car', 'car', 'van'],
    typicalBoats: typical.filter(id => BOATS.includes(id)),
    drivesOnLeft: includesCode(LEFT_HAND_TRAFFIC_COUNTRIES, place.country),
    isCarFree: city?.isCarFree ?? false,
  };
}
