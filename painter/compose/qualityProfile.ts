import type {Quality} from '@veduta/domain/sceneOptions';
import type {DrawingProfile} from '@veduta/painter/models/scene/appearance';

/** Everything that a quality changes, apart from the size in pixels and the views on offer. */
export interface QualityProfile {
  /** Scales the number of people, vehicles, trees and other small things. */
  propDensity: number;
  /** In perspective views, multiplies the size on screen by which an object's level of detail is chosen. */
  detailFactor: number;
  /** Moves the camera of a skyline or a close-up back while its landmarks keep their size, so that more of the town shows. */
  viewDistanceFactor: number;
  /** The rocks that float beside Pixel's island. */
  isletCount: number;
  /** Flags and market stalls on any day. */
  hasExtraDecorations: boolean;
  /** Glowing specks in low sunlight. */
  hasMotes: boolean;
  /** Stored in the layout. */
  drawing: DrawingProfile;
}

export const QUALITY_PROFILES: Record<Quality, QualityProfile> = {
  standard: {
    propDensity: 1,
    detailFactor: 1,
    viewDistanceFactor: 1,
    isletCount: 1,
    hasExtraDecorations: false,
    hasMotes: false,
    drawing: {
      starDensity: 1,
      birdCount: 2,
      lightPixelsPerUnit: 7,
      townMagnification: 1,
      skySheetCount: 7,
      pixelColumnCount: 360,
      hasOrnaments: false,
      hasFineLines: false,
      hasDetailedSky: false,
    },
  },
  pro: {
    propDensity: 1.7,
    detailFactor: 1.6,
    viewDistanceFactor: 1.4,
    isletCount: 4,
    hasExtraDecorations: true,
    hasMotes: true,
    drawing: {
      starDensity: 2,
      birdCount: 8,
      lightPixelsPerUnit: 10,
      townMagnification: 1.6,
      skySheetCount: 9,
      pixelColumnCount: 540,
      hasOrnaments: true,
      hasFineLines: true,
      hasDetailedSky: true,
    },
  },
};
