import {parseArgs} from 'node:util';

import {group, sum} from 'd3-array';

import {measureCoverage} from '@veduta/atlas/coverage/measureCoverage';
import {MAX_SUBURB_DISTANCE_KM} from '@veduta/atlas/createAtlas';
import type {Entry} from '@veduta/atlas/gazetteer/gazetteer';
import {findListedCityByPlaceId, LISTED_CITIES} from '@veduta/atlas/listedCities';
import {loadGazetteer} from '@veduta/atlas/loadAtlas';

/** The main markets of the app's six languages. */
const DEFAULT_COUNTRIES = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'DE', 'AT', 'CH', 'FR', 'BE', 'IT', 'ES', 'PT', 'BR', 'MX'];

const PERCENT_FORMAT = new Intl.NumberFormat('en', {style: 'percent', minimumFractionDigits: 1});

function formatCountry(country: string, towns: Entry[], gapCount: number): string {
  const listedTowns = towns.filter(town => findListedCityByPlaceId(town.id));
  const {coveredFraction, gaps} = measureCoverage(towns, listedTowns, gapCount);
  const gapLabels = gaps.map(({town, addedFraction}) => `${town.name.en} +${PERCENT_FORMAT.format(addedFraction)}`);
  return [country, listedTowns.length, PERCENT_FORMAT.format(coveredFraction), gapLabels.join(', ')].join('\t');
}

const {values, positionals} = parseArgs({options: {gaps: {type: 'string', default: '5'}}, allowPositionals: true});
const gapCount = Number(values.gaps);
const countries = positionals.length > 0 ? positionals : DEFAULT_COUNTRIES;
const gazetteer = await loadGazetteer();
const allTowns = gazetteer.listTownIds(1).flatMap(id => gazetteer.findEntry(id) ?? []);
const townsByCountry = group(allTowns, town => town.region.country);

if (!Number.isInteger(gapCount) || !countries.every(country => townsByCountry.has(country))) {
  process.stderr.write('Usage: npm run cities:coverage -- [--gaps <count>] [country codes, such as US GB]\n');
  process.exit(1);
}

const lines = [
  `${LISTED_CITIES.length} listed cities, ${sum(LISTED_CITIES, city => city.landmarks.length)} landmarks`,
  `Country\tListed\tWithin ${MAX_SUBURB_DISTANCE_KM} km, and the largest gaps`,
  ...countries.map(country => formatCountry(country, townsByCountry.get(country) ?? [], gapCount)),
];
process.stdout.write(`${lines.join('\n')}\n`);
