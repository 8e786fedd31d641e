import {defineMessages, type IntlShape} from 'react-intl';

import type {CancelOutcome} from '@veduta/app/scenes/jobs';
import type {Scene} from '@veduta/domain/scene';

export const STYLE_NAMES = defineMessages({
  miniature: {defaultMessage: 'Miniature', description: 'Art style: a small 3D model of the city'},
  illustration: {defaultMessage: 'Illustration', description: 'Art style: an inked poster'},
  watercolor: {defaultMessage: 'Watercolor', description: 'Art style: a watercolor painting'},
  pixel: {defaultMessage: 'Pixel', description: 'Art style: pixel art'},
  papercut: {defaultMessage: 'Papercut', description: 'Art style: layers of cut paper'},
});

export const QUALITY_NAMES = defineMessages({
  standard: {defaultMessage: 'Standard', description: 'The ordinary picture quality'},
  pro: {defaultMessage: 'Pro', description: 'The higher picture quality'},
});

/** "Miniature · Standard". */
export function formatStyleAndQuality(intl: IntlShape, {style, quality}: Pick<Scene, 'style' | 'quality'>): string {
  return `${intl.formatMessage(STYLE_NAMES[style])} · ${intl.formatMessage(QUALITY_NAMES[quality])}`;
}

export function formatSceneCount(intl: IntlShape, count: number): string {
  return intl.formatMessage({defaultMessage: '{count, plural, one {# scene} other {# scenes}}', description: 'A number of scenes'}, {count});
}

export function formatSelectedCount(intl: IntlShape, count: number): string {
  return intl.formatMessage({defaultMessage: '{count, plural, other {# selected}}', description: 'How many scenes the user has selected'}, {count});
}

/** "Drawing Paris". */
export function formatJobTitle(intl: IntlShape, {kind, place}: Pick<Scene, 'kind' | 'place'>): string {
  return intl.formatMessage(
    {
      defaultMessage: '{kind, select, video {Animating {city}} recap {Making your recap} other {Drawing {city}}}',
      description: 'Title of a picture, video or recap that is being made',
    },
    {kind, city: place.name},
  );
}

export function formatTimeMade(intl: IntlShape, time: string): string {
  return intl.formatMessage({defaultMessage: 'Made {time}', description: 'When a scene was made. The time may include a date'}, {time});
}

export function formatProOfferTerms(intl: IntlShape, regularCost: number): string {
  return intl.formatMessage(
    {
      defaultMessage: 'Usually {regularCost}. Starting a Pro scene uses the offer, even if you cancel it or it fails.',
      description: 'Terms of the Pro offer; regularCost is in credits',
    },
    {regularCost},
  );
}

export const SCENE_MESSAGES = defineMessages({
  connectToGenerate: {defaultMessage: 'Connect to generate', description: 'The disabled Generate button while offline'},
  onThisDay: {defaultMessage: 'On this day', description: 'Scenes made on today’s date in earlier years'},
  regionalScene: {defaultMessage: 'A regional scene', description: 'Shown in place of landmark names for a town that has none in the app'},
  recap: {defaultMessage: 'Recap', description: 'A video made of several past scenes; a screen title and a badge'},
  myWeather: {defaultMessage: 'My weather', description: 'Title inside a recap video that covers several cities'},
  makeRecap: {defaultMessage: 'Make recap', description: 'Button that makes a video of several past scenes; keep it short'},
  favorite: {defaultMessage: 'Favorite', description: 'Action that marks scenes with a heart; also that mark'},
  delete: {defaultMessage: 'Delete', description: 'Action that deletes a scene'},
  oneTimeOffer: {defaultMessage: 'One-time offer', description: 'Label of the offer of Pro quality at the Standard cost'},
  tryAgain: {defaultMessage: 'Try again', description: 'Button that makes a scene again after a failure'},
});

export const CANCEL_MESSAGES = defineMessages<Record<Exclude<CancelOutcome, 'failed'>, {count?: number}>>({
  refunded: {defaultMessage: 'Cancelled. {count, plural, one {# credit refunded} other {# credits refunded}}.', description: 'Toast after cancelling a scene'},
  notCharged: {defaultMessage: 'Cancelled. You weren’t charged.', description: 'Toast after cancelling a scene whose request had no response'},
  tooLate: {defaultMessage: 'Too late to cancel. Your scene was finished, so there’s no refund.', description: 'Toast when a scene was done before the cancellation arrived'},
  pending: {
    defaultMessage: 'We’ll cancel as soon as Veduta answers, unless the scene is finished by then.',
    description: 'Toast when the server did not answer a cancellation',
  },
});

export const VIEW_NAMES = defineMessages({
  town: {defaultMessage: 'Town', description: 'View of a scene: the whole town'},
  street: {defaultMessage: 'Street', description: 'View of a scene: a street at eye level'},
  skyline: {defaultMessage: 'Skyline', description: 'View of a scene: the town across its water'},
  closeUp: {defaultMessage: 'Close-up', description: 'View of a scene: one landmark; about 11 characters fit'},
  globe: {defaultMessage: 'Globe', description: 'View of a scene: the town in a glass globe; about 11 characters fit'},
  aerial: {defaultMessage: 'Aerial', description: 'View of a scene: the city from the air; about 11 characters fit'},
});
