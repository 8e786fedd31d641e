import {formatISO, isSameDay, isSameYear} from 'date-fns';
import {defineMessages, type IntlShape} from 'react-intl';

import {CREDIT_MESSAGES, formatPackName} from '@veduta/app/components/credits/messages';
import type {HistoryEvent} from '@veduta/app/credits/schemas';
import type {Formatter} from '@veduta/app/lang/formatter';
import {BUCKETS, SUBSCRIPTION_CAP} from '@veduta/domain/credits';
import {isRefundedJob, sumDeltas} from '@veduta/domain/ledger';
import type {Scene} from '@veduta/domain/scene';

const TITLES = defineMessages<Record<Exclude<HistoryEvent['type'], 'pack'>, {cap: number}>>({
  standard: {defaultMessage: 'Standard scene', description: 'Line of the credit history'},
  pro: {defaultMessage: 'Pro scene', description: 'Line of the credit history'},
  video: {defaultMessage: 'Animation', description: 'Line of the credit history'},
  recap: {defaultMessage: 'Recap', description: 'Line of the credit history'},
  renewal: {defaultMessage: 'Monthly credits', description: 'Line of the credit history'},
  cap_expiry: {defaultMessage: 'Expired above the {cap, number} cap', description: 'Line of the credit history'},
  lapse: {defaultMessage: 'Expired with the subscription', description: 'Line of the credit history'},
  lapse_reversal: {defaultMessage: 'Expired credits returned', description: 'Line of the credit history, when a renewal is confirmed late'},
  revocation: {defaultMessage: 'Purchase refunded by the store', description: 'Line of the credit history'},
  unknown: {defaultMessage: 'Balance changed', description: 'Line of the credit history, of a kind that this version of the app does not know'},
  daily: {defaultMessage: 'Daily scene', description: 'Line of the credit history'},
  transfer: {defaultMessage: 'Purchase moved between installs', description: 'Line of the credit history'},
  revocation_reversal: {defaultMessage: 'Store refund reversed', description: 'Line of the credit history'},
});

const REFUND_TITLES = defineMessages<Record<'failed' | 'cancelled', {type: HistoryEvent['type']}>>({
  failed: {defaultMessage: 'Failed {type, select, video {animation} recap {recap} other {scene}}, refunded', description: 'Line of the credit history'},
  cancelled: {defaultMessage: 'Cancelled {type, select, video {animation} recap {recap} other {scene}}, refunded', description: 'Line of the credit history'},
});

/** `scene` is the job's scene, unless it has been deleted. */
export function formatEventTitle(intl: IntlShape, {type, holdStatus, entries}: HistoryEvent, scene: Pick<Scene, 'place' | 'frameCount'> | null): string {
  if (holdStatus === 'failed' || holdStatus === 'cancelled') {
    return intl.formatMessage(REFUND_TITLES[holdStatus], {type});
  }
  if (type === 'pack') {
    return formatPackName(intl, sumDeltas(entries));
  }
  if (scene?.frameCount) {
    return intl.formatMessage({defaultMessage: 'Recap of {count, plural, one {# scene} other {# scenes}}', description: 'Line of the credit history'}, {count: scene.frameCount});
  }
  const title = intl.formatMessage(TITLES[type], {cap: SUBSCRIPTION_CAP});
  return scene
    ? intl.formatMessage({defaultMessage: '{job}, {city}', description: 'Line of the credit history, such as "Pro scene, Tokyo"'}, {job: title, city: scene.place.name})
    : title;
}

/** Names the buckets that the event changed, or what became of its hold. */
export function formatEventDetail(intl: IntlShape, event: HistoryEvent): string {
  if (event.holdStatus === 'open') {
    return intl.formatMessage({defaultMessage: 'On hold', description: 'Detail of a running job in the credit history'});
  }
  if (isRefundedJob(event)) {
    return intl.formatMessage(
      {defaultMessage: '{count, plural, one {# credit} other {# credits}} returned', description: 'Detail of a refunded job in the credit history'},
      {count: sumDeltas(event.entries.filter(({reason}) => reason === 'refund'))},
    );
  }
  const buckets = BUCKETS.filter(bucket => event.entries.some(entry => entry.bucket === bucket));
  return buckets.map(bucket => intl.formatMessage(CREDIT_MESSAGES[bucket])).join(' + ');
}

/** "Today 14:05", or the date of an earlier day. Credits belong to no city, so it is in the phone's time zone. */
export function formatEventTime(intl: IntlShape, formatter: Formatter, {createdAt}: HistoryEvent, now: Date): string {
  const phoneTime = formatISO(createdAt);
  if (!isSameDay(createdAt, now)) {
    return formatter.formatDate(phoneTime, isSameYear(createdAt, now) ? 'dayMonth' : 'full');
  }
  return intl.formatMessage({defaultMessage: 'Today {time}', description: 'When a line of the credit history happened'}, {time: formatter.formatTime(phoneTime)});
}
