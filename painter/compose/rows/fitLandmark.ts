import {measureFromFront} from '@veduta/painter/compose/rows/frontalLandmark';
import type {StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {DEFAULT_YAWS, getCosine, isBridge, type Random, type Range} from '@veduta/painter/models/kit';

/** The box that a landmark may fill. `x` is its centre and `y` its base. */
export interface LandmarkBox {
  x: number;
  y: number;
  width: number;
  height: number;
  /** Turns the landmark to show its right side, unless it is tipped towards the camera. */
  isOblique?: boolean;
}

/** At this yaw a building shows a side as well, like a folded card. */
const OBLIQUE_YAW = 28;
/** At this yaw a bridge faces the lamp and shows the portals of its towers. */
const BRIDGE_YAW = -46;
/** How much higher than in proportion a bridge or a mountain may be drawn. */
const MAX_STRETCHES = {bridge: 1.2, backdrop: 1.4};

export function chooseYaw({landmark, reference}: LandmarkInstance, random: Random): number {
  const [frontYaw] = landmark.yaws ?? DEFAULT_YAWS;
  return reference.type === 'centrepiece' ? frontYaw + random.pickItem([0, 0, OBLIQUE_YAW, -OBLIQUE_YAW]) : frontYaw;
}

/** A bridge takes the length that best fills the box. Its yaw shortens it, which a larger scale along its axis makes up for. */
function fitBridge(instance: LandmarkInstance, lengths: Range, box: LandmarkBox, rowIndex: number): StagedLandmark {
  function fitLength(spanLength: number): StagedLandmark {
    const measured = measureFromFront({...instance, reference: {type: 'landmark', id: instance.reference.id, spanLength, hasRamps: false}}, BRIDGE_YAW);
    const {left, right, top} = measured.silhouette;
    const scaleX = Math.min(box.height / top / getCosine(BRIDGE_YAW), box.width / 2 / Math.max(-left, right));
    return {...measured, x: box.x, y: box.y, scaleX, scaleY: Math.min(box.height / top, scaleX * getCosine(BRIDGE_YAW) * MAX_STRETCHES.bridge), rowIndex};
  }
  const longest = fitLength(lengths[1]);
  return longest.silhouette.top * longest.scaleY > box.height * 0.6 ? longest : fitLength(lengths[0]);
}

/** Returns a landmark at the largest size that fits in `box`. */
export function fitLandmark(instance: LandmarkInstance, box: LandmarkBox, rowIndex: number, random: Random): StagedLandmark {
  const {landmark} = instance;
  if (isBridge(landmark)) return fitBridge(instance, landmark.length, box, rowIndex);
  const isBackdrop = landmark.site === 'backdrop';
  const frontal = measureFromFront(instance, isBackdrop ? 0 : chooseYaw(instance, random));
  const canTurn = !isBackdrop && frontal.pitch === 0 && frontal.silhouette.yaw === 0;
  const measured = box.isOblique && canTurn ? measureFromFront(instance, -OBLIQUE_YAW) : frontal;
  const {left, right, top} = measured.silhouette;
  const scaleX = Math.min(box.height / top, box.width / (right - left));
  const scaleY = Math.min(box.height / top, scaleX * (isBackdrop ? MAX_STRETCHES.backdrop : 1));
  return {...measured, x: box.x - ((left + right) / 2) * scaleX, y: box.y, scaleX, scaleY, rowIndex};
}
