// `npm run samples` paints these files.
import galleryCenter from '@veduta/app/assets/samples/gallery-center.jpg';
import galleryLeft from '@veduta/app/assets/samples/gallery-left.jpg';
import galleryRight from '@veduta/app/assets/samples/gallery-right.jpg';
import onboarding from '@veduta/app/assets/samples/onboarding.jpg';
import illustration from '@veduta/app/assets/samples/style-illustration.jpg';
import miniature from '@veduta/app/assets/samples/style-miniature.jpg';
import papercut from '@veduta/app/assets/samples/style-papercut.jpg';
import pixel from '@veduta/app/assets/samples/style-pixel.jpg';
import watercolor from '@veduta/app/assets/samples/style-watercolor.jpg';
import type {Style} from '@veduta/domain/sceneOptions';

/** Square pictures, which stand in for the previews of the user's town. */
export const STYLE_SAMPLES: Record<Style, number> = {miniature, illustration, watercolor, pixel, papercut};

/** These are whole 9:16 pictures. */
export const ONBOARDING_SAMPLE = onboarding;
export const GALLERY_SAMPLES = [galleryLeft, galleryCenter, galleryRight];
