import {defineMessage, defineMessages, type IntlShape} from 'react-intl';

import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const TITLE_MESSAGE = defineMessage<{mood: string; place: string}>({
  defaultMessage:
    '{mood, select, thunderstorm {A storm in {place}} snow {Snow in {place}} sleet {Sleet in {place}} rain {Rain in {place}} fog {Fog in {place}} night {Night in {place}} dawn {Dawn in {place}} golden {Golden hour in {place}} overcast {Clouds over {place}} other {A bright day in {place}}}',
  description: 'Title of the scene that Create will paint; place is a town or a neighborhood',
});

export const CREATE_MESSAGES = defineMessages({
  style: {defaultMessage: 'Style', description: 'Heading of the grid of art styles'},
  landmarks: {defaultMessage: 'Landmarks', description: 'Title of the sheet where a scene’s landmarks are chosen'},
});

/** Returns the `mood` of `TITLE_MESSAGE`. */
function getMood({precipitation, sky, time}: WeatherPhrase): string {
  if (precipitation === 'drizzle' || precipitation === 'downpour') return 'rain';
  if (precipitation !== 'none') return precipitation;
  return sky === 'fog' || (sky === 'overcast' && time !== 'night') ? sky : time;
}

/** "Golden hour in Wicker Park". */
export function formatSubjectTitle(intl: IntlShape, phrase: WeatherPhrase, placeName: string): string {
  return intl.formatMessage(TITLE_MESSAGE, {mood: getMood(phrase), place: placeName});
}

export function formatNearbyCityChoice(intl: IntlShape, cityName: string): string {
  return intl.formatMessage({defaultMessage: 'Use {city} landmarks', description: 'Option: draw the landmarks of the large city nearby; keep it short'}, {city: cityName});
}
