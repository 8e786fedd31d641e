import {defineMessages, type IntlShape, type MessageDescriptor} from 'react-intl';

import {CONDITION_MESSAGES} from '@veduta/app/weather/conditionMessages';
import type {Outlook} from '@veduta/domain/weather/outlook';
import type {PrecipitationForm} from '@veduta/domain/weather/snapshot';

export const FORM_MESSAGES: Record<PrecipitationForm, MessageDescriptor> = {
  rain: CONDITION_MESSAGES.Rain,
  freezingRain: CONDITION_MESSAGES.FreezingRain,
  sleet: CONDITION_MESSAGES.Sleet,
  hail: CONDITION_MESSAGES.Hail,
  mix: CONDITION_MESSAGES.WintryMix,
  snow: CONDITION_MESSAGES.Snow,
};

const OUTLOOK_MESSAGES: Record<Outlook['kind'], MessageDescriptor> = defineMessages({
  unsupported: {defaultMessage: 'Next hour: Not available here', description: 'Next-hour summary: the region has no minute data'},
  unknown: {defaultMessage: 'Couldn’t check the next hour', description: 'Next-hour summary: the forecast is missing or too old'},
  dry: {defaultMessage: 'Dry for the next hour', description: 'Next-hour summary'},
  possible: {defaultMessage: '{form} possible in the next hour', description: 'Next-hour summary. The form is a condition, such as Rain'},
  continuing: {defaultMessage: '{form} for the next hour', description: 'Next-hour summary. The form is a condition, such as Rain'},
  starting: {defaultMessage: '{form} starting in about {minuteCount} min', description: 'Next-hour summary. The form is a condition, such as Rain'},
  easing: {defaultMessage: 'Heavy rain, easing in {minuteCount} min', description: 'Next-hour summary'},
  stopping: {defaultMessage: '{form} stopping in about {minuteCount} min', description: 'Next-hour summary. The form is a condition, such as Rain'},
});

/** "Rain stopping in about 40 min". */
export function formatOutlook(intl: IntlShape, outlook: Outlook): string {
  const form = 'form' in outlook ? intl.formatMessage(FORM_MESSAGES[outlook.form]) : '';
  return intl.formatMessage(OUTLOOK_MESSAGES[outlook.kind], {...outlook, form});
}
