import {getSine, listPoints, movePolygon, Random, sampleRange, scalePolygon} from '@veduta/painter/models/kit';
import {listStrokeSegments} from '@veduta/painter/page/effects/strokes';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** In view units. */
const BIRD_SPACING = {x: 6.6, y: 2};
const WING_BEATS_PER_LOOP = 7;

/** Returns the line segments of the birds that soar over the town. */
export function listFlockSegments({layout, seed}: SceneContext, phase: number): Sprite[] {
  const random = new Random(seed);
  const firstX = random.nextBetween(-24, 12);
  return sampleRange(layout.profile.birdCount, (_fraction, index) => {
    const startAngle = random.nextBetween(0, 360);
    const halfSpan = 1.7 + 0.3 * index;
    const x = firstX + BIRD_SPACING.x * index + 3 * getSine(360 * phase + startAngle / 4);
    const y = 82 + BIRD_SPACING.y * index + random.nextBetween(-5, 5) + getSine(720 * phase + startAngle);
    const tip = 0.22 + 0.3 * getSine(360 * WING_BEATS_PER_LOOP * phase + startAngle);
    const wrist = 0.22 + tip / 2;
    const wings = listPoints([-1, tip], [-0.55, wrist], [-0.25, wrist * 0.75], [0, 0], [0.25, wrist * 0.75], [0.55, wrist], [1, tip]);
    return listStrokeSegments(movePolygon(scalePolygon(wings, halfSpan), x, y), along => halfSpan * (0.06 + 0.14 * getSine(180 * along)));
  }).flat();
}
