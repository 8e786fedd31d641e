import {subMinutes} from 'date-fns/subMinutes';
import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {capitalizeText} from '@veduta/app/utils/capitalizeText';
import {type RangeDay, SUMMARY_MESSAGES} from '@veduta/app/weather/summaryMessages';
import {getLocalDate, type LocalDate, toOffsetOf} from '@veduta/domain/time';
import type {ForecastSummary, PrecipitationSpan} from '@veduta/domain/weather/summary';

export interface SummaryFormat {
  /** "A warm, sunny morning, then storms from 2 to 7 PM with gusts to 45 mph." Null if the hours support no statement. */
  formatSentence: (summary: ForecastSummary) => string | null;
  /** "Rain until 7 PM" or "Storms 2 to 7 PM". Null without precipitation. */
  formatPrecipitationLine: (summary: ForecastSummary) => string | null;
}

/** A clause can end in an abbreviation such as "p. m.". */
function toSentence(clause: string): string {
  return capitalizeText(clause.endsWith('.') ? clause : `${clause}.`);
}

function getRangeDay({start, end}: PrecipitationSpan, date: LocalDate): RangeDay {
  if (getLocalDate(start) > date) return 'startsTomorrow';
  // `end` is exclusive, so midnight belongs to the day before.
  return end !== null && getLocalDate(toOffsetOf(subMinutes(end, 1), end)) > date ? 'endsTomorrow' : 'today';
}

export function createSummaryFormat(intl: IntlShape, {formatHour, formatHourRange, formatWindSpeed}: Formatter): SummaryFormat {
  function formatTiming({date, isComplete, scope}: ForecastSummary, span: PrecipitationSpan, rangeStyle: 'range' | 'shortRange'): string {
    const day = getRangeDay(span, date);
    if (span.end !== null) return intl.formatMessage(SUMMARY_MESSAGES[span.isUnderway ? 'until' : rangeStyle], {day, ...formatHourRange(span.start, span.end)});
    if (span.isUnderway && isComplete) return intl.formatMessage(SUMMARY_MESSAGES.throughout, {scope});
    return intl.formatMessage(SUMMARY_MESSAGES.from, {day, start: formatHour(span.start)});
  }

  function formatPrecipitation(summary: ForecastSummary, rangeStyle: 'range' | 'shortRange'): string | null {
    const span = summary.precipitation;
    if (!span) return null;
    const kind = intl.formatMessage(SUMMARY_MESSAGES.kind, {kind: span.kind});
    return intl.formatMessage(SUMMARY_MESSAGES.precipitation, {certainty: span.certainty, kind, timing: formatTiming(summary, span, rangeStyle)});
  }

  function formatMainClause(summary: ForecastSummary): string | null {
    const first = summary.opening && intl.formatMessage(SUMMARY_MESSAGES.opening, {...summary.opening});
    const second = formatPrecipitation(summary, 'range');
    const clause = first && second ? intl.formatMessage(SUMMARY_MESSAGES.sequence, {first, second}) : (first ?? second);
    return clause && summary.peakGust !== null ? intl.formatMessage(SUMMARY_MESSAGES.gusts, {clause, speed: formatWindSpeed(summary.peakGust)}) : clause;
  }

  function listClauses(summary: ForecastSummary): (string | null)[] {
    const {isComplete, opening, precipitation, scope} = summary;
    const clause = formatMainClause(summary);
    if (precipitation?.resumption) {
      const timing = formatTiming(summary, {...precipitation, start: precipitation.resumption, end: null, isUnderway: false}, 'range');
      return [clause, intl.formatMessage(SUMMARY_MESSAGES.resumption, {timing})];
    }
    if (!isComplete) return [clause];
    if (!precipitation && clause && scope === 'day') return [intl.formatMessage(SUMMARY_MESSAGES.stayingDry, {clause})];
    if (!precipitation) return [clause, intl.formatMessage(SUMMARY_MESSAGES.dry, {timing: intl.formatMessage(SUMMARY_MESSAGES.throughout, {scope})})];
    return [clause && precipitation.end && !opening ? intl.formatMessage(SUMMARY_MESSAGES.thenDry, {clause}) : clause];
  }

  return {
    formatSentence(summary) {
      const clauses = listClauses(summary).filter(clause => clause !== null);
      return clauses.length > 0 ? clauses.map(toSentence).join(' ') : null;
    },
    formatPrecipitationLine(summary) {
      const line = formatPrecipitation(summary, 'shortRange');
      return line && capitalizeText(line);
    },
  };
}
