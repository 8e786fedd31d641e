import type {Atlas} from '@veduta/atlas/atlas';
import {LISTED_CITIES} from '@veduta/atlas/listedCities';
import type {Brief} from '@veduta/domain/brief';
import {DEFAULT_LANGUAGE} from '@veduta/domain/language';
import {STYLES, VIEWS} from '@veduta/domain/sceneOptions';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {type BriefOptions, createBrief, findPlace} from '@veduta/painter/host/commands/briefOptions';
import {Random} from '@veduta/painter/models/kit';

export interface SheetPlanOptions extends BriefOptions {
  /** The command's arguments, or else `place`. */
  places: string[];
  seeds?: number;
  minPopulation: number;
}

export interface PlannedTile {
  brief: Brief;
  label: string;
}

const TOWN_COUNT = 40;
const SEED_COUNT = 12;

/** Together these show every value of every phrase field. The first six are the most common. */
const SAMPLE_WEATHERS: Partial<WeatherPhrase>[] = [
  {sky: 'partlyCloudy'},
  {sky: 'overcast'},
  {time: 'golden', sky: 'clear', warmth: 'warm'},
  {time: 'night', sky: 'overcast', precipitation: 'rain'},
  {sky: 'overcast', precipitation: 'snow', warmth: 'freezing'},
  {sky: 'fog', warmth: 'cold'},
  {time: 'dawn', sky: 'partlyCloudy'},
  {time: 'night', sky: 'clear'},
  {sky: 'overcast', precipitation: 'drizzle'},
  {sky: 'overcast', precipitation: 'rain', wind: 'breezy'},
  {sky: 'overcast', precipitation: 'downpour'},
  {sky: 'overcast', precipitation: 'thunderstorm', wind: 'gale'},
  {sky: 'clear', warmth: 'hot'},
  {sky: 'clear', warmth: 'freezing'},
  {sky: 'haze', warmth: 'warm'},
  {sky: 'partlyCloudy', wind: 'gale'},
  {sky: 'overcast', precipitation: 'sleet', warmth: 'cold'},
  {sky: 'partlyCloudy', precipitation: 'rain'},
  {time: 'golden', sky: 'overcast'},
  {time: 'dawn', sky: 'overcast', precipitation: 'drizzle'},
  {time: 'night', sky: 'fog'},
  {time: 'night', sky: 'overcast', precipitation: 'snow', warmth: 'freezing'},
  {time: 'night', sky: 'overcast', precipitation: 'thunderstorm'},
  {time: 'golden', sky: 'haze', warmth: 'hot'},
];

function planWeathers(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  return SAMPLE_WEATHERS.map((weather, index) => ({
    brief: createBrief(atlas, findPlace(atlas, options.places[index % options.places.length]), {...options, ...weather}),
    label: Object.values(weather).join(' '),
  }));
}

function planStyles(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  return planWeathers(atlas, options)
    .slice(0, 6)
    .flatMap(({brief, label}) => STYLES.map(style => ({brief: {...brief, style}, label: `${style}: ${label}`})));
}

function planViews(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  return VIEWS.flatMap(view => planPlaces(atlas, {...options, view}).map(({brief, label}) => ({brief, label: `${view}: ${label}`})));
}

function planPlaces(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  const seeds = Array.from({length: options.seeds ?? 1}, (_, index) => options.seed + index);
  return options.places.flatMap(query => seeds.map(seed => ({brief: createBrief(atlas, findPlace(atlas, query), {...options, seed}), label: `${query}, seed ${seed}`})));
}

function planSeeds(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  return planPlaces(atlas, {...options, seeds: options.seeds ?? SEED_COUNT});
}

function planTowns(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  const placeIds = new Random(options.seed).shuffleItems(atlas.listPlaceIds(options.minPopulation)).slice(0, TOWN_COUNT);
  return placeIds.map(placeId => {
    const brief = createBrief(atlas, atlas.getPlace(placeId, DEFAULT_LANGUAGE)!, options);
    return {brief, label: `${brief.place.name}, ${brief.place.country} (${brief.place.population}, ${brief.place.climate})`};
  });
}

/** Hides the names, to test whether each city can be recognised from its picture. */
function planAtlas(atlas: Atlas, options: SheetPlanOptions): PlannedTile[] {
  return LISTED_CITIES.map((city, index) => {
    const brief = createBrief(atlas, atlas.getPlace(city.placeId, DEFAULT_LANGUAGE)!, options);
    return {brief: {...brief, place: {...brief.place, name: ''}}, label: String(index + 1)};
  });
}

export const SHEET_PLANS = {styles: planStyles, views: planViews, weathers: planWeathers, towns: planTowns, seeds: planSeeds, places: planPlaces, atlas: planAtlas};
