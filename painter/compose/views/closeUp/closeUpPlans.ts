import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import type {Town} from '@veduta/painter/compose/town/town';
import {addAirfield, addBoulevard, addEmbankment, addGarden, addMeadow, addSquare, addStaircase, EMBANKMENT_EDGE} from '@veduta/painter/compose/views/closeUp/foregrounds';
import {measureLandmark} from '@veduta/painter/compose/views/landmarks/placement';
import {addBelvedere} from '@veduta/painter/compose/views/life/belvedere';
import type {Foreground} from '@veduta/painter/compose/views/life/foreground';
import type {ViewPlan} from '@veduta/painter/compose/views/variation';
import {hasWater, needsWater} from '@veduta/painter/compose/views/world/geography';
import {isBridge} from '@veduta/painter/models/kit';

/** A camera among the passers-by. It is as high as it needs to be to show the ground from `footerDistance`, for which its foreground is laid out. */
interface GroundCamera {
  footerDistance: number;
}

/** A camera that is as high as it needs to be to show the landmark's foot at `base`, a fraction of the picture's height. */
interface RaisedCamera {
  base: number;
  /** It stands further back, and may be higher than the landmark. */
  isOverRoofs?: true;
}

export interface CloseUpPlan extends ViewPlan {
  camera: GroundCamera | RaisedCamera;
  /** A fraction of the picture's height. */
  horizon: number;
  /** How far the landmark is turned from the camera. */
  yaw: number;
  /** The landmark's position in view units, where the foreground leaves it no choice. */
  viewX?: number;
  /** Water fills the foreground. It does so in every plan for a bridge, an island or a seafront. */
  isOffshore?: true;
  /** The edge of the land under the camera, as a line of `[across, distance]`. */
  nearBank?: Polyline;
  /** Shops take one side of the picture from the landmark. */
  hasShops?: true;
  /** How far the ground rises from the foreground to the landmark. */
  rise?: number;
  addForeground?: (foreground: Foreground) => void;
}

function leadsOnLand({landmarks: [{landmark}]}: Town): boolean {
  return !needsWater(landmark);
}

function leadsOnLevelLand({landmarks: [{landmark}]}: Town): boolean {
  return landmark.site === 'ground';
}

/** A low building is lost among roofs, though less so behind water or on a hill. */
function risesAboveRoofs(town: Town): boolean {
  const {size, landmark} = measureLandmark(town.landmarks[0]);
  return size.height > (leadsOnLevelLand(town) ? 0.85 : 0.4) * size.width || isBridge(landmark) || landmark.site === 'backdrop';
}

/** Neighbors in the list differ the most. */
export const CLOSE_UP_PLANS: readonly CloseUpPlan[] = [
  {id: 'quay', isSuitable: hasWater, camera: {base: 0.22}, horizon: 0.42, yaw: 30, isOffshore: true},
  {id: 'square', isSuitable: leadsOnLand, camera: {footerDistance: 11.2}, horizon: 0.235, yaw: 26, viewX: -10, hasShops: true, addForeground: addSquare},
  {id: 'rooftops', isSuitable: risesAboveRoofs, camera: {base: 0.23, isOverRoofs: true}, horizon: 0.52, yaw: 34},
  {
    id: 'embankment',
    isSuitable: hasWater,
    camera: {footerDistance: 11.2},
    horizon: 0.3,
    yaw: 26,
    viewX: -8,
    isOffshore: true,
    nearBank: EMBANKMENT_EDGE,
    addForeground: addEmbankment,
  },
  {id: 'garden', isSuitable: leadsOnLand, camera: {footerDistance: 11}, horizon: 0.25, yaw: 24, viewX: 0, addForeground: addGarden},
  {id: 'belvedere', camera: {base: 0.27, isOverRoofs: true}, horizon: 0.44, yaw: 28, viewX: -6, addForeground: addBelvedere},
  {id: 'boulevard', isSuitable: leadsOnLand, camera: {footerDistance: 10.6}, horizon: 0.265, yaw: 32, viewX: -10, hasShops: true, addForeground: addBoulevard},
  {id: 'staircase', isSuitable: leadsOnLevelLand, camera: {footerDistance: 11}, horizon: 0.22, yaw: 22, viewX: 0, rise: 6.5, addForeground: addStaircase},
  {id: 'reflection', isSuitable: hasWater, camera: {base: 0.275}, horizon: 0.3, yaw: 22, isOffshore: true},
];

const PARK_PLANS: readonly CloseUpPlan[] = [
  {id: 'meadow', camera: {footerDistance: 11}, horizon: 0.3, yaw: 24, viewX: 0, addForeground: addMeadow},
  ...CLOSE_UP_PLANS.filter(({id}) => id === 'reflection'),
];
const AIRPORT_PLANS: readonly CloseUpPlan[] = [{id: 'airfield', camera: {base: 0.29}, horizon: 0.48, yaw: 18, addForeground: addAirfield}];

export function listCloseUpPlans({kind}: Town): readonly CloseUpPlan[] {
  if (kind === 'airport') return AIRPORT_PLANS;
  return kind === 'park' ? PARK_PLANS : CLOSE_UP_PLANS;
}
