import {defineMessage} from 'react-intl';

import type {LegalSection} from '@veduta/app/components/legal/LegalDocument';

export const TERMS_SECTIONS: LegalSection[] = [
  {
    icon: 'partly-sunny-outline',
    heading: defineMessage({defaultMessage: 'Weather', description: 'Heading in the terms of use'}),
    body: defineMessage({
      defaultMessage:
        'Forecasts and alerts are free and come from Apple Weather. They can be wrong, late or missing, and Veduta isn’t made for emergencies. You use them at your own risk. Apple requires this notice: {notice}',
      description: 'Paragraph of the terms of use. The notice stays in English',
    }),
  },
  {
    icon: 'diamond-outline',
    heading: defineMessage({defaultMessage: 'Credits', description: 'Heading in the terms of use'}),
    body: defineMessage({
      defaultMessage:
        'Scenes and videos cost credits, and you see the cost before you confirm. If one fails or you cancel it, the credits are returned. Credits from a pack never expire. Credits have no cash value, and a purchase refunded by the store takes its credits back.',
      description: 'Paragraph of the terms of use',
    }),
  },
  {
    icon: 'repeat-outline',
    heading: defineMessage({defaultMessage: 'Subscription', description: 'Heading in the terms of use'}),
    body: defineMessage({
      defaultMessage:
        'The subscription is optional. It adds {monthlyCredits, number} credits each month, and unused ones carry over, up to {cap, number}. They expire when the subscription ends. It renews at the price shown until you cancel it in your app store, at least 24 hours before the next renewal.',
      description: 'Paragraph of the terms of use',
    }),
  },
  {
    icon: 'images-outline',
    heading: defineMessage({defaultMessage: 'Your scenes', description: 'Heading in the terms of use'}),
    body: defineMessage({
      defaultMessage:
        'You may save, print and share the scenes that you make. They are artistic impressions, based on Apple Weather data that we have modified, and not exact records of a place or its weather.',
      description: 'Paragraph of the terms of use',
    }),
  },
  {
    icon: 'document-text-outline',
    heading: defineMessage({defaultMessage: 'The service', description: 'Heading in the terms of use'}),
    body: defineMessage({
      defaultMessage:
        'We provide Veduta as it is, and may change or interrupt it. Don’t overload it or resell its weather data. Nothing here limits your legal rights as a consumer. For help, use the support link on Veduta’s page in your app store.',
      description: 'Paragraph of the terms of use',
    }),
  },
];
