import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** `precipitation`: one is dry and the other wet, so the scene contradicts the forecast. */
export type WeatherChange = 'precipitation' | 'sky' | 'daylight';

/** Neighboring states, such as clear and partly cloudy, alternate too often to count as a change. */
function getSkyGroup({precipitation, sky}: WeatherPhrase): 'snow' | 'rain' | 'covered' | 'fair' {
  if (precipitation === 'snow') return 'snow';
  if (precipitation !== 'none') return 'rain';
  return sky === 'overcast' || sky === 'fog' ? 'covered' : 'fair';
}

/** Returns the most noticeable difference between a scene's weather and the current weather, or null if the scene still fits. */
export function getWeatherChange(painted: WeatherPhrase, current: WeatherPhrase): WeatherChange | null {
  if ((painted.precipitation === 'none') !== (current.precipitation === 'none')) return 'precipitation';
  if (getSkyGroup(painted) !== getSkyGroup(current)) return 'sky';
  return (painted.time === 'night') !== (current.time === 'night') ? 'daylight' : null;
}
