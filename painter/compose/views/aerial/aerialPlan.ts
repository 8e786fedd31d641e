import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import type {ViewPlan} from '@veduta/painter/compose/views/variation';
import type {Point2, Point3} from '@veduta/painter/models/kit';

/** Plans give points as `[x, distance from the camera]`. The frame shows the ground from a distance of 185, and is 0.55 times as wide as it is distant. */
export interface AerialPlan extends ViewPlan {
  /** The sites of the leading, the second and the third landmark. */
  slots: readonly Point2[];
  /** Each point has a third value that multiplies the waterway's usual half width. */
  channels?: readonly (readonly Point3[])[];
  /** Its channels are arms of the sea, which only a landmark bridge crosses. */
  isSeaway?: boolean;
  /** Like `channels`, but only in a town that has a river. */
  river?: readonly Point3[];
  /** The shore of the town's lake or sea, if it has one. The water lies to the right of the line. */
  coast?: Polyline;
  avenues?: readonly Polyline[];
  /** Each is a point followed by a radius. */
  parks?: readonly Point3[];
  /** Each is a point followed by a radius. They rise only in a town with slopes. */
  hills: readonly Point3[];
  bridgePoint?: Point2;
  gridYaw: number;
}
