import type {Brief} from '@veduta/domain/brief';
import {QUALITY_PROFILES} from '@veduta/painter/compose/qualityProfile';
import {type Biome, getBiome, getFoliageState} from '@veduta/painter/compose/town/climate';
import {EFFECT_IDS, type EffectId, type Weather} from '@veduta/painter/models/scene/appearance';

const LEAFLESS_BIOMES: readonly Biome[] = ['desert', 'tundra'];

/** Decides which effects a picture has, for every style. */
export function selectEffects(brief: Brief, weather: Weather): EffectId[] {
  const {warmth, sky, precipitation, wind, time} = brief.phrase;
  const isDry = precipitation === 'none';
  const isNight = time === 'night';
  const isFlyingWeather = isDry && !isNight && sky !== 'fog' && wind !== 'gale';
  const isSunShower = !isNight && (sky === 'clear' || sky === 'partlyCloudy') && (precipitation === 'drizzle' || precipitation === 'rain');
  const isWintry = weather.snowCover > 0 || warmth === 'freezing';
  const hasLeaves = getFoliageState(brief) !== 'bare' && !LEAFLESS_BIOMES.includes(getBiome(brief.place));
  // From the air, a leaf or an insect would be as large as a house.
  const isNearGround = brief.view !== 'aerial';

  const isSelected: Record<EffectId, boolean> = {
    stars: weather.starVisibility > 0,
    rainbow: isSunShower,
    lightning: weather.lightning > 0,
    splashes: isNearGround && weather.rainfall > 0,
    smoke: warmth !== 'warm' && warmth !== 'hot',
    vapor: weather.fog + weather.haze + weather.mist > 0,
    beacons: isNight || precipitation === 'thunderstorm',
    birds: isFlyingWeather,
    // These two mark a warm day and night, which the light alone cannot show.
    butterflies: isNearGround && isFlyingWeather && warmth === 'warm',
    fireflies: isNearGround && isDry && isNight && weather.heat > 0,
    gusts: wind !== 'calm',
    leaves: isNearGround && wind !== 'calm' && hasLeaves && !isWintry,
    rain: weather.rainfall > 0,
    snow: weather.snowfall > 0,
    frost: isDry && warmth === 'freezing',
    // By day, specks would look like snow.
    motes: QUALITY_PROFILES[brief.quality].hasMotes && brief.view === 'town' && time !== 'day',
  };
  return EFFECT_IDS.filter(id => isSelected[id]);
}
