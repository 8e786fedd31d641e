import {defineMessage} from 'react-intl';

import type {ForecastSummary} from '@veduta/domain/weather/summary';

/** Which end of a time range lies on the day after the summary's date. */
export type RangeDay = 'startsTomorrow' | 'endsTomorrow' | 'today';
type RangeValues = {day: RangeDay; start: string; end: string};
type ScopeValues = Pick<ForecastSummary, 'scope'>;

/** These fragments start in lower case. The formatter capitalizes whichever comes first. */
export const SUMMARY_MESSAGES = {
  opening: defineMessage<{warmth: string; sky: string; period: string}>({
    defaultMessage:
      'a {warmth, select, freezing {freezing} cold {cold} warm {warm} hot {hot} other {mild}}, {sky, select, sunny {sunny} clear {clear} overcast {cloudy} fog {foggy} haze {hazy} other {partly cloudy}} {period, select, morning {morning} afternoon {afternoon} evening {evening} night {night} start {start} other {day}}',
    description: 'Opens a forecast sentence, such as “a mild, sunny morning”. Reorder freely',
  }),
  kind: defineMessage<{kind: string}>({
    defaultMessage: '{kind, select, thunderstorm {storms} freezingRain {freezing rain} sleet {sleet} hail {hail} mix {rain and snow} snow {snow} other {rain}}',
    description: 'Precipitation, inside a forecast sentence',
  }),
  precipitation: defineMessage<{certainty: string; kind: string; timing: string}>({
    defaultMessage: '{certainty, select, possible {{kind} possible {timing}} intermittent {{kind} on and off {timing}} other {{kind} {timing}}}',
    description: 'Part of a forecast sentence, such as “rain possible until 7 PM”',
  }),
  range: defineMessage<RangeValues>({
    defaultMessage: '{day, select, startsTomorrow {tomorrow from {start} to {end}} endsTomorrow {from {start} to {end} tomorrow} other {from {start} to {end}}}',
    description: 'When precipitation falls, inside a forecast sentence',
  }),
  shortRange: defineMessage<RangeValues>({
    defaultMessage: '{day, select, startsTomorrow {tomorrow {start} to {end}} endsTomorrow {{start} to {end} tomorrow} other {{start} to {end}}}',
    description: 'When precipitation falls, in a widget: “Storms 2 to 7 PM”',
  }),
  from: defineMessage<Omit<RangeValues, 'end'>>({
    defaultMessage: '{day, select, startsTomorrow {tomorrow from {start}} other {from {start}}}',
    description: 'When precipitation starts, inside a forecast sentence',
  }),
  until: defineMessage<RangeValues>({
    defaultMessage: '{day, select, endsTomorrow {until {end} tomorrow} other {until {end}}}',
    description: 'When precipitation ends, inside a forecast sentence',
  }),
  throughout: defineMessage<ScopeValues>({
    defaultMessage: '{scope, select, day {all day} restOfDay {for the rest of the day} other {for the next 24 hours}}',
    description: 'Follows “rain” or “dry” in a forecast sentence',
  }),
  dry: defineMessage<{timing: string}>({defaultMessage: 'dry {timing}', description: 'Part of a forecast sentence, such as “dry all day”'}),
  sequence: defineMessage<{first: string; second: string}>({defaultMessage: '{first}, then {second}', description: 'Joins two parts of a forecast sentence'}),
  stayingDry: defineMessage<{clause: string}>({defaultMessage: '{clause}, staying dry', description: 'A forecast sentence, such as “a mild, sunny day, staying dry”'}),
  thenDry: defineMessage<{clause: string}>({defaultMessage: '{clause}, then dry', description: 'A forecast sentence, such as “rain until 7 PM, then dry”'}),
  gusts: defineMessage<{clause: string; speed: string}>({defaultMessage: '{clause} with gusts to {speed}', description: 'Adds the wind to a forecast sentence'}),
  resumption: defineMessage<{timing: string}>({
    defaultMessage: 'more is possible {timing}',
    description: 'A forecast sentence about later precipitation. The timing is “from 9 PM”',
  }),
};
