import {defineMessage} from 'react-intl';

import type {LegalSection} from '@veduta/app/components/legal/LegalDocument';

/** Keep this consistent with docs/privacy.md, which lists what is stored and where. */
export const PRIVACY_SECTIONS: LegalSection[] = [
  {
    icon: 'shield-checkmark-outline',
    heading: defineMessage({defaultMessage: 'No account, no tracking', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage: 'Veduta has no sign-up, ads or analytics, and we don’t sell your data. A random ID links this phone to its scenes and credits on our server.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'navigate-outline',
    heading: defineMessage({defaultMessage: 'Your location', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage:
        'Your phone rounds your position to about 1 km before sending it. Our server uses it to find your town and to ask Apple Weather for the forecast, and doesn’t store it. Each of your cities is sent in the same way to get its weather; we don’t store the list.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'images-outline',
    heading: defineMessage({defaultMessage: 'Your scenes', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage: 'We keep each scene with its town, neighborhood, time and weather until you delete it. Pictures that you save or share name only the town.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'diamond-outline',
    heading: defineMessage({defaultMessage: 'Your purchases', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage:
        'The app store takes your payment, so we never see your name or card. We keep your credit history, the store’s transaction and account IDs, and a one-way hash of your recovery code.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'notifications-outline',
    heading: defineMessage({defaultMessage: 'Notifications', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage: 'Reminders and alerts are made on your phone. Our server keeps your app language and, on an iPhone with notifications on, Apple’s notification token.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'grid-outline',
    heading: defineMessage({defaultMessage: 'Backups and widgets', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage:
        'An iPhone backup includes your cities, last rounded position, settings and gallery list, and any picture that our server no longer has. An Android backup includes only the random ID. On Android, other apps can read your widget’s image, with its town and weather.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'globe-outline',
    heading: defineMessage({defaultMessage: 'Your IP address', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage:
        'To limit abuse, we keep your IP address for about a day, apart from your scenes and credits. Your phone loads the Apple Weather logo from Apple, so Apple sees that address too.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'phone-portrait-outline',
    heading: defineMessage({defaultMessage: 'Several phones', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage:
        'We keep when each phone was set up and last used, and show that to the phones that share its credits. “Remove from this phone” erases one phone and leaves your scenes on our server. Replacing your recovery code signs out the others.',
      description: 'Paragraph of the privacy policy',
    }),
  },
  {
    icon: 'trash-outline',
    heading: defineMessage({defaultMessage: 'Deleting your data', description: 'Heading in the privacy policy'}),
    body: defineMessage({
      defaultMessage:
        '“Delete all my data” in Settings erases your scenes, cities, settings and notification token. If you’re offline, our server’s copy goes the next time you open Veduta online. We keep the random ID, your credit history and your purchase records, so that your credits can be restored.',
      description: 'Paragraph of the privacy policy',
    }),
  },
];
