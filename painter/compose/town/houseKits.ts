import type {HouseKitId} from '@veduta/atlas/listedCity';
import type {PlaceFacts} from '@veduta/domain/brief';
import {findByCountry, includesCode} from '@veduta/painter/compose/town/countries';

const COUNTRIES_BY_KIT: Partial<Record<HouseKitId, string>> = {
  haussmann: 'FR LU',
  british: 'GB IE IM JE GG FK SH',
  lowCountries: 'NL BE',
  nordic: 'NO SE FI DK IS FO GL AX SJ EE PM GS TF AQ BV HM',
  alpine: 'CH LI AD',
  centralEuropean: 'DE AT CZ SK PL HU SI HR LV LT',
  easternEuropean: 'RU UA BY MD RO RS KZ KG MN',
  mediterranean: 'IT ES PT MC SM VA MT GI ME LB IL',
  whitewashed: 'GR CY',
  ottoman: 'TR BA AL XK MK AZ BG GE AM',
  medina: 'MA DZ TN LY EH',
  arabian: 'EG SA YE OM AE QA BH KW IQ JO SY PS DJ SO',
  persian: 'IR AF UZ TM TJ',
  sahelian: 'ML NE BF TD MR SD',
  african: 'NG GH CI SN GM GW GN SL LR TG BJ CM CF GQ GA CG CD AO ZM ZW MW MZ TZ KE UG RW BI ET ER SS NA BW ZA LS SZ MG KM YT',
  southAsian: 'IN PK BD',
  southIndian: 'LK',
  himalayan: 'NP BT',
  vietnamese: 'VN',
  southeastAsian: 'TH LA KH MM MY ID PH BN TL SG MV CC CX',
  chinese: 'CN TW HK MO',
  korean: 'KR KP',
  japanese: 'JP',
  northAmerican: 'US CA UM',
  australian: 'AU NZ NF',
  latinColonial: 'MX GT SV HN NI CR PA CO VE EC PE BO CL AR UY PY BR CU CV ST',
  caribbean:
    'JM HT DO PR BS BB TT AG DM GD KN LC VC AI AW BQ CW SX MF BL GP MQ MS KY TC VG VI BM BZ GY SR GF MU RE SC IO FJ PG SB VU NC PF WS AS TO TV KI NR MH FM PW GU MP CK NU TK WF PN',
};

interface RegionalRule {
  countries: string;
  kit: HouseKitId;
  /** GeoNames admin1 codes. */
  regions?: string;
  matches?: (place: PlaceFacts) => boolean;
}

function isMountainTown({terrain, elevation, population}: PlaceFacts): boolean {
  return terrain.relief === 'mountains' && elevation > 500 && population < 100_000;
}

/** The first rule that a place matches replaces its country's kit. */
const REGIONAL_RULES: readonly RegionalRule[] = [
  {countries: 'FR IT DE AT SI', kit: 'alpine', matches: place => isMountainTown(place) && place.lat > 44.5 && place.lat < 48.2},
  {countries: 'CH', kit: 'centralEuropean', matches: place => place.population > 30_000},
  {countries: 'FR', kit: 'mediterranean', matches: place => place.lat < 44.6 && place.lon > 0.5},
  {countries: 'FR', kit: 'centralEuropean', matches: place => place.lat > 47.4 && place.lon > 6.9},
  {countries: 'FR', kit: 'lowCountries', matches: place => place.lat > 50.1},
  {countries: 'GB', kit: 'scottish', regions: 'SCT'},
  {countries: 'BE', kit: 'haussmann', matches: place => place.lat < 50.6},
  {countries: 'DE', kit: 'lowCountries', matches: place => place.lat > 53},
  {countries: 'IT', kit: 'whitewashed', regions: '13', matches: place => place.population < 80_000},
  {countries: 'ES', kit: 'whitewashed', regions: '51 53 07', matches: place => place.population < 200_000},
  {countries: 'PT', kit: 'whitewashed', matches: place => place.lat < 38.6},
  {countries: 'GR', kit: 'ottoman', matches: place => place.lat > 38.6 && !place.terrain.coast},
  {countries: 'HR SI', kit: 'mediterranean', matches: place => place.terrain.coast || place.lat < 44.5},
  {countries: 'RO', kit: 'centralEuropean', matches: place => place.lat > 45.5 && place.lon < 26},
  {countries: 'TN MA DZ', kit: 'whitewashed', matches: place => place.terrain.coast && place.population < 100_000},
  {countries: 'NG', kit: 'sahelian', matches: place => place.lat > 10.5},
  {countries: 'PK', kit: 'persian', regions: '02'},
  {countries: 'IN', kit: 'himalayan', matches: place => place.elevation > 1800 && place.lat > 26},
  {countries: 'IN', kit: 'southIndian', matches: place => place.lat < 17.5},
  {countries: 'CN', kit: 'himalayan', regions: '14'},
  {countries: 'PE BO EC', kit: 'andean', matches: place => place.elevation > 2000},
  {countries: 'ZA', kit: 'victorian', regions: '11'},
  {countries: 'CN', kit: 'persian', regions: '13', matches: place => place.lat < 42},
  {countries: 'US', kit: 'southwestern', regions: 'NM AZ NV'},
  {countries: 'US', kit: 'southwestern', regions: 'TX', matches: place => place.lon < -103},
  {countries: 'US', kit: 'southwestern', regions: 'CA', matches: place => place.lat < 37.5},
  {countries: 'US', kit: 'victorian', regions: 'CA OR WA LA SC GA', matches: place => place.terrain.coast},
  {countries: 'US', kit: 'caribbean', regions: 'FL HI', matches: place => place.lat < 28.5},
  {countries: 'US', kit: 'nordic', regions: 'AK'},
  {countries: 'US', kit: 'brownstone', regions: 'NY NJ PA MA CT RI MD DC DE IL OH MO', matches: place => place.population > 90_000},
  {countries: 'CA', kit: 'nordic', regions: '05 07 12 13 14'},
  {countries: 'CA', kit: 'brownstone', regions: '10', matches: place => place.population > 90_000},
  {countries: 'CL AR', kit: 'nordic', matches: place => place.lat < -40.5},
];

function matchesRule({countries, regions, matches}: RegionalRule, place: PlaceFacts): boolean {
  return includesCode(countries, place.country) && (!regions || includesCode(regions, place.regionCode)) && (!matches || matches(place));
}

/** Returns undefined for a code that is not a country's. */
export function findCountryKit(country: string): HouseKitId | undefined {
  return findByCountry(COUNTRIES_BY_KIT, country);
}

export function chooseHouseKit(place: PlaceFacts): HouseKitId {
  return REGIONAL_RULES.find(rule => matchesRule(rule, place))?.kit ?? findCountryKit(place.country) ?? 'mediterranean';
}
