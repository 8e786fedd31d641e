import type {ReactElement} from 'react';
import {type IntlShape, useIntl} from 'react-intl';

import {Tile, type TileSubject} from '@veduta/app/components/tiles/Tile';
import {MoonGraphic, UvGraphic} from '@veduta/app/components/tiles/tileGraphics';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import type {Formatter} from '@veduta/app/lang/formatter';
import {formatUvLevel} from '@veduta/app/weather/metrics';
import {getMoonState} from '@veduta/app/weather/moon';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {getLocalHour, type OffsetTime, toOffsetOf} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {findPeak, listDayHours} from '@veduta/domain/weather/hours';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

const UV_BARS = {count: 7, startHour: 6, hoursPerBar: 2};

function getUvBarIndex(time: OffsetTime): number {
  return Math.floor((getLocalHour(time) - UV_BARS.startHour) / UV_BARS.hoursPerBar);
}

function formatUvPeak(intl: IntlShape, {formatHour}: Formatter, {localTime, uvIndex}: Forecast, hours: HourPoint[]): string {
  const peak = findPeak(hours, 'uvIndex');
  if (!peak?.value) return '';
  if (peak.value === uvIndex) return intl.formatMessage({defaultMessage: 'At today’s peak', description: 'The UV index is at its highest now'});
  return intl.formatMessage(
    {defaultMessage: '{tense, select, past {Peaked} other {Peaks}} at {value} at {time}', description: 'Today’s highest UV index'},
    {tense: Date.parse(peak.hour.time) < Date.parse(localTime) ? 'past' : 'future', value: intl.formatNumber(peak.value), time: formatHour(peak.hour.time)},
  );
}

export function UvTile(subject: TileSubject): ReactElement | null {
  const intl = useIntl();
  const formatter = useFormatter();
  const {localTime, today, uvIndex} = subject.forecast;
  if (uvIndex === null) return null;

  const hours = today ? listDayHours(subject.forecast, today) : [];
  const hoursByBar = Array.from({length: UV_BARS.count}, (_, index) => hours.filter(hour => getUvBarIndex(hour.time) === index));

  return (
    <Tile
      {...subject}
      metric="uv"
      title={intl.formatMessage(WEATHER_MESSAGES.uvIndex)}
      value={intl.formatNumber(uvIndex)}
      unit={formatUvLevel(intl, uvIndex)}
      caption={formatUvPeak(intl, formatter, subject.forecast, hours)}>
      <UvGraphic uvIndexes={hoursByBar.map(barHours => findPeak(barHours, 'uvIndex')?.value ?? 0)} currentIndex={getUvBarIndex(localTime)} />
    </Tile>
  );
}

export function MoonTile(subject: TileSubject): ReactElement {
  const intl = useIntl();
  const {formatDate} = useFormatter();
  const {localTime} = subject.forecast;
  const {litFraction, isWaxing, phaseEnd} = getMoonState(new Date(localTime));
  const isNorthernHemisphere = subject.city.place.lat >= 0;
  return (
    <Tile
      {...subject}
      title={intl.formatMessage({defaultMessage: 'Moon', description: 'Title of a tile'})}
      value={intl.formatNumber(litFraction, {style: 'percent'})}
      caption={intl.formatMessage(
        {defaultMessage: '{phase, select, waxing {Waxing, full on {date}} other {Waning, new on {date}}}', description: 'The moon’s phase and the next full or new moon'},
        {phase: isWaxing ? 'waxing' : 'waning', date: formatDate(toOffsetOf(phaseEnd, localTime), 'shortDayMonth')},
      )}>
      <MoonGraphic litFraction={litFraction} isLitOnRight={isWaxing === isNorthernHemisphere} />
    </Tile>
  );
}
