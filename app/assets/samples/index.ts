// `npm run samples` paints these files.
import credits from '@veduta/app/assets/samples/credits.jpg';
import galleryCenter from '@veduta/app/assets/samples/gallery-center.jpg';
import galleryLeft from '@veduta/app/assets/samples/gallery-left.jpg';
import galleryRight from '@veduta/app/assets/samples/gallery-right.jpg';
import landmarkDayIllustration from '@veduta/app/assets/samples/landmark-day-illustration.jpg';
import landmarkDayMiniature from '@veduta/app/assets/samples/landmark-day-miniature.jpg';
import landmarkDayPapercut from '@veduta/app/assets/samples/landmark-day-papercut.jpg';
import landmarkDayPixel from '@veduta/app/assets/samples/landmark-day-pixel.jpg';
import landmarkDayWatercolor from '@veduta/app/assets/samples/landmark-day-watercolor.jpg';
import landmarkNightIllustration from '@veduta/app/assets/samples/landmark-night-illustration.jpg';
import landmarkNightMiniature from '@veduta/app/assets/samples/landmark-night-miniature.jpg';
import landmarkNightPapercut from '@veduta/app/assets/samples/landmark-night-papercut.jpg';
import landmarkNightPixel from '@veduta/app/assets/samples/landmark-night-pixel.jpg';
import landmarkNightWatercolor from '@veduta/app/assets/samples/landmark-night-watercolor.jpg';
import onboarding from '@veduta/app/assets/samples/onboarding.jpg';
import regionalDayIllustration from '@veduta/app/assets/samples/regional-day-illustration.jpg';
import regionalDayMiniature from '@veduta/app/assets/samples/regional-day-miniature.jpg';
import regionalDayPapercut from '@veduta/app/assets/samples/regional-day-papercut.jpg';
import regionalDayPixel from '@veduta/app/assets/samples/regional-day-pixel.jpg';
import regionalDayWatercolor from '@veduta/app/assets/samples/regional-day-watercolor.jpg';
import regionalNightIllustration from '@veduta/app/assets/samples/regional-night-illustration.jpg';
import regionalNightMiniature from '@veduta/app/assets/samples/regional-night-miniature.jpg';
import regionalNightPapercut from '@veduta/app/assets/samples/regional-night-papercut.jpg';
import regionalNightPixel from '@veduta/app/assets/samples/regional-night-pixel.jpg';
import regionalNightWatercolor from '@veduta/app/assets/samples/regional-night-watercolor.jpg';
import type {Style} from '@veduta/domain/sceneOptions';

export type StyleSamples = Record<Style, number>;

/** Square pictures. The regional set is shown for places without landmarks. */
export const STYLE_SAMPLES: Record<'landmark' | 'regional', Record<'day' | 'night', StyleSamples>> = {
  landmark: {
    day: {miniature: landmarkDayMiniature, illustration: landmarkDayIllustration, watercolor: landmarkDayWatercolor, pixel: landmarkDayPixel, papercut: landmarkDayPapercut},
    night: {
      miniature: landmarkNightMiniature,
      illustration: landmarkNightIllustration,
      watercolor: landmarkNightWatercolor,
      pixel: landmarkNightPixel,
      papercut: landmarkNightPapercut,
    },
  },
  regional: {
    day: {miniature: regionalDayMiniature, illustration: regionalDayIllustration, watercolor: regionalDayWatercolor, pixel: regionalDayPixel, papercut: regionalDayPapercut},
    night: {
      miniature: regionalNightMiniature,
      illustration: regionalNightIllustration,
      watercolor: regionalNightWatercolor,
      pixel: regionalNightPixel,
      papercut: regionalNightPapercut,
    },
  },
};

export const CREDITS_SAMPLE = credits;

/** These are whole 9:16 pictures. */
export const ONBOARDING_SAMPLE = onboarding;
export const GALLERY_SAMPLES = [galleryLeft, galleryCenter, galleryRight];
