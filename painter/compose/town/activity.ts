import type {Brief, NeighborhoodCharacter} from '@veduta/domain/brief';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {chooseOutfit} from '@veduta/painter/compose/town/environment';
import {pickVariant} from '@veduta/painter/compose/variant';
import {hashSeed, type Outfit} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';

export type TownEvent = 'market' | 'fair' | 'festival' | 'match' | 'regatta' | 'kites' | 'skating' | 'none';

/** What people do in a scene's weather. */
export interface Activity {
  /** Scales the number of people. 1 is a fair day. */
  crowd: number;
  pedestrian: PropId;
  isStormy: boolean;
  isSnowing: boolean;
  isFreezing: boolean;
  /** Dry, not cold and not stormy: cafés put their tables out. */
  isPleasant: boolean;
  isBeachWeather: boolean;
  /** Birds and kites are up. */
  isFlyingWeather: boolean;
  /** Dry and without fog: fireworks and lanterns show. */
  isClearNight: boolean;
  /** A sacred place is in the picture, so it has no balloons or fairground. */
  isSolemn: boolean;
  isDark: boolean;
  event: TownEvent;
}

interface ActivitySetting extends Pick<Activity, 'isSolemn'> {
  character: NeighborhoodCharacter | null;
  hasOpenWater: boolean;
}

const CROWD_BY_TIME: Record<WeatherPhrase['time'], number> = {day: 1, golden: 1, dawn: 0.4, night: 0.45};
const CROWD_BY_PRECIPITATION: Record<WeatherPhrase['precipitation'], number> = {none: 1, drizzle: 0.85, rain: 0.75, downpour: 0.45, thunderstorm: 0.25, sleet: 0.5, snow: 0.75};

const PEDESTRIANS: Record<Outfit, PropId> = {summer: 'person', mild: 'person', robes: 'person', rain: 'personWithUmbrella', winter: 'personInCoat'};

export function getActivity({place, landmarkIds, phrase, seed}: Brief, {character, hasOpenWater, isSolemn}: ActivitySetting): Activity {
  const {precipitation, warmth, wind, sky, time} = phrase;
  const isStormy = wind === 'gale' || precipitation === 'thunderstorm' || precipitation === 'downpour';
  const isFair = precipitation === 'none' && !isStormy;
  const isFreezing = warmth === 'freezing';
  const isFlyingWeather = isFair && time !== 'night' && sky !== 'fog';
  const eventConditions: Record<TownEvent, boolean> = {
    market: true,
    fair: !isStormy && !isSolemn,
    skating: isFreezing && !isStormy,
    regatta: isFlyingWeather && hasOpenWater && !isFreezing,
    match: landmarkIds.length === 0 && time !== 'night' && !isStormy && !isFreezing && precipitation !== 'snow',
    kites: isFlyingWeather && wind === 'breezy',
    festival: true,
    none: false,
  };
  const events = (Object.keys(eventConditions) as TownEvent[]).filter(event => eventConditions[event]);
  return {
    crowd: (character === 'nightlife' && time === 'night' ? 1.1 : CROWD_BY_TIME[time]) * CROWD_BY_PRECIPITATION[precipitation] * (wind === 'gale' ? 0.5 : 1),
    pedestrian: PEDESTRIANS[chooseOutfit(phrase)],
    isStormy,
    isSnowing: precipitation === 'snow',
    isFreezing,
    isPleasant: isFair && chooseOutfit(phrase) !== 'winter',
    isBeachWeather: isFlyingWeather && (warmth === 'warm' || warmth === 'hot'),
    isFlyingWeather,
    isSolemn,
    isClearNight: isFair && time === 'night' && sky !== 'fog',
    isDark: time === 'night',
    event: pickVariant(seed + hashSeed(place.id), events),
  };
}
