import type {DestinationKind} from '@veduta/domain/place';
import {measureSilhouette, type Silhouette} from '@veduta/painter/compose/sites/silhouette';
import {countTerraces, TERRACE_HEIGHT} from '@veduta/painter/compose/terrain/terraces';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import type {Town} from '@veduta/painter/compose/town/town';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {
  Builder,
  clamp,
  createLandmarkModel,
  DEFAULT_YAWS,
  DETAIL_LEVELS,
  isBridge,
  type Landmark,
  type LevelOfDetail,
  type Point3,
  type SpanLandmark,
} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';

/** A landmark, measured and sized for its role in one picture. */
export interface MeasuredLandmark extends LandmarkInstance {
  /** One for each yaw that it may take. */
  silhouettes: Silhouette[];
  /** The scale that it gets if there is room. */
  idealScale: number;
  /** Multiplies the cost of making it smaller or taking it from its site. */
  importance: number;
  /** Scales each of its own axes, on top of its uniform scale. */
  stretch: Point3;
  /** From bank to bank, before scaling. Only a span has one. */
  spanLength?: number;
  /** Where the viewpoint asks for it, across the picture. */
  targetViewX?: number;
}

/** A subject grows until it reaches one of these limits. `area` is in the picture, `length` on the ground. */
interface SizeLimits {
  height: number;
  area: number;
  length: number;
  scale: number;
}

const SOLE_LANDMARK: SizeLimits = {height: 80, area: 2200, length: 58, scale: 2.1};
const LEADING_LANDMARK: SizeLimits = {height: 80, area: 1600, length: 52, scale: 1.8};
/** For one that leads beside a bridge or a better-known landmark. */
const MODEST_LEADING_LANDMARK: SizeLimits = {height: 78, area: 1150, length: 42, scale: 1.45};
const BEST_KNOWN_FLANKING_LANDMARK: SizeLimits = {height: 76, area: 1050, length: 43, scale: 1.35};
const FLANKING_LANDMARK: SizeLimits = {height: 70, area: 860, length: 37, scale: 1.3};
const FLANKING_CENTREPIECE: SizeLimits = {height: 34, area: 440, length: 25, scale: 1};
const LEADING_CENTREPIECES: Record<TownSize | DestinationKind, SizeLimits> = {
  village: {height: 52, area: 1000, length: 34, scale: 1.7},
  town: {height: 62, area: 1450, length: 42, scale: 2},
  city: {height: 64, area: 1550, length: 44, scale: 2},
  region: {height: 34, area: 560, length: 26, scale: 1.2},
  island: {height: 34, area: 300, length: 20, scale: 1.15},
  park: {height: 38, area: 700, length: 29, scale: 1.3},
  resort: {height: 46, area: 1200, length: 42, scale: 1.4},
  airport: {height: 46, area: 1900, length: 54, scale: 1.45},
};

/** A silhouette has columns one unit wide, for which coarse curves and terrain are enough. */
const MEASURING_DETAIL: LevelOfDetail = {...DETAIL_LEVELS.silhouette, minSpacing: 3, magnification: 0.3};
/** A hill is mostly scenery, so the limits allow for it. An island needs room for the water around it. */
const SIZE_ALLOWANCES: Partial<Record<Landmark['site'], number>> = {hilltop: 1.2, island: 0.85};
const BEST_KNOWN_IMPORTANCE = 1.7;
const MIN_BEST_KNOWN_BACKDROP_SCALE = 0.9;
/** A backdrop towers over the town, and takes little of its ground. */
const BACKDROP_STRETCH: Point3 = [1.08, 1.3, 0.82];
const NO_STRETCH: Point3 = [1, 1, 1];
const BACKDROP_YAWS = [0, 20, 45, 70, 90];
/** The width of the water under each span, by the number of spans in the picture. */
const SPAN_WATER_WIDTHS = [45, 36, 30];
const LEADING_SPAN_WATER_WIDTH = 56;
/** The cliffs at both ends of a gorge bridge take the rest of the land's width. */
const MAX_GORGE_WIDTH = 44;
/** Nearly broadside to the camera, but not so nearly that a bridge's towers are seen edge-on. */
export const OBLIQUE_SPAN_YAW = 16;
const SPAN_YAWS = [0, OBLIQUE_SPAN_YAW, 90 - OBLIQUE_SPAN_YAW, 90];
/** Indices into the landmarks, so that the best known leads most often. Its length shares no factor with the number of plans. */
const LEAD_ROTATION = [0, 0, 1, 0, 2, 0, 0, 1, 0, 0, 2];

function fitSpan({length: [minLength, maxLength]}: SpanLandmark, waterWidth: number): {scale: number; spanLength: number} {
  const scale = Math.min(1.35, waterWidth / clamp(waterWidth, minLength, maxLength));
  return {scale, spanLength: Math.round(clamp(waterWidth / scale, minLength, maxLength))};
}

function getIdealScale({height, area, footprint}: Silhouette, limits: SizeLimits, allowance: number): number {
  return Math.min(limits.scale, limits.height / height, allowance * Math.sqrt(limits.area / area), (allowance * limits.length) / Math.max(footprint.width, footprint.depth));
}

interface BridgeSite {
  waterWidth: number;
  hasRamps: boolean;
}

/** `raisedSpanScale` is the scale of a bridge between raised banks, whose deck must be level with a terrace. */
function getStretch(landmark: Landmark, raisedSpanScale: number | undefined): Point3 {
  if (landmark.site === 'backdrop') return BACKDROP_STRETCH;
  if (!isBridge(landmark) || raisedSpanScale === undefined) return NO_STRETCH;
  const deckHeight = landmark.deck.height * raisedSpanScale;
  return [1, (countTerraces(deckHeight) * TERRACE_HEIGHT) / deckHeight, 1];
}

function measureSubject(instance: LandmarkInstance, limits: SizeLimits, {waterWidth, hasRamps}: BridgeSite, camera: Camera): Omit<MeasuredLandmark, 'importance'> {
  const {landmark, seed} = instance;
  const span = isBridge(landmark) ? fitSpan(landmark, landmark.site === 'gorge' && hasRamps ? Math.min(waterWidth, MAX_GORGE_WIDTH) : waterWidth) : undefined;
  const isBackdrop = landmark.site === 'backdrop';
  const stretch = getStretch(landmark, hasRamps ? undefined : span?.scale);
  const builder = new Builder({detail: MEASURING_DETAIL});
  builder.addModel(createLandmarkModel(landmark, {...span, hasRamps}), {kind: 'landmark', seed, scale: stretch});
  const mesh = builder.toMesh();
  const standingYaws = isBackdrop ? BACKDROP_YAWS : (landmark.yaws ?? DEFAULT_YAWS);
  const silhouettes = (span ? SPAN_YAWS : standingYaws).map(yaw => measureSilhouette(mesh, yaw, camera));
  const standingScale = isBackdrop ? 1 : getIdealScale(silhouettes[0], limits, SIZE_ALLOWANCES[landmark.site] ?? 1);
  return {...instance, silhouettes, idealScale: span?.scale ?? standingScale, stretch, spanLength: span?.spanLength};
}

/** Keeps an enlarged subject from overtopping one that was modelled clearly taller. */
function keepOrderOfHeights(subjects: readonly MeasuredLandmark[]): MeasuredLandmark[] {
  const getHeight = ({silhouettes}: MeasuredLandmark): number => silhouettes[0].height;
  return subjects.map(subject => {
    const taller = subjects.filter(other => needsLot(subject) && needsLot(other) && getHeight(other) > getHeight(subject) * (other.importance > 1 ? 1.05 : 1.25));
    return {...subject, idealScale: Math.min(subject.idealScale, ...taller.map(other => (0.85 * other.idealScale * getHeight(other)) / getHeight(subject)))};
  });
}

/** Spans and backdrops have sites of their own. Every other landmark stands on a lot. */
export function needsLot({landmark}: LandmarkInstance): boolean {
  return !isBridge(landmark) && landmark.site !== 'backdrop';
}

/** Measures a town's landmarks. The one that leads the picture with this `seed` comes first. */
export function createSubjects(
  {landmarks, isListed, kind, size, viewpoint}: Pick<Town, 'landmarks' | 'isListed' | 'kind' | 'size' | 'viewpoint'>,
  seed: number,
  camera: Camera,
): MeasuredLandmark[] {
  const candidates = landmarks.filter(needsLot);
  // Among centrepieces the civic one always leads, so that no place of worship is enlarged.
  const lead = candidates.at(isListed ? pickVariant(seed, LEAD_ROTATION) % candidates.length : 0);
  const spanCount = landmarks.filter(instance => isBridge(instance.landmark)).length;
  const [leading, flanking] = isListed ? [LEADING_LANDMARK, FLANKING_LANDMARK] : [LEADING_CENTREPIECES[kind ?? size], FLANKING_CENTREPIECE];
  const waterWidth = spanCount === 1 && isBridge(landmarks[0].landmark) ? LEADING_SPAN_WATER_WIDTH : SPAN_WATER_WIDTHS[spanCount - 1];
  // A backdrop takes the back of the land, where the leading landmark would have had room to grow.
  const hasBackdrop = landmarks.some(instance => instance.landmark.site === 'backdrop');
  function getLimits(instance: LandmarkInstance): SizeLimits {
    if (isListed && landmarks.length === 1 && instance.landmark.site === 'ground') return SOLE_LANDMARK;
    if (instance === lead && isListed && !hasBackdrop && (spanCount > 0 || instance !== landmarks[0])) return MODEST_LEADING_LANDMARK;
    if (instance === lead && !hasBackdrop) return leading;
    return isListed && instance === landmarks[0] ? BEST_KNOWN_FLANKING_LANDMARK : flanking;
  }
  function createSubject(instance: LandmarkInstance): MeasuredLandmark {
    const subject = {
      ...measureSubject(instance, getLimits(instance), {waterWidth, hasRamps: !hasRaisedBanks(landmarks)}, camera),
      importance: instance === landmarks[0] ? BEST_KNOWN_IMPORTANCE : 1,
    };
    if (instance.landmark.site !== 'backdrop') return hasBackdrop && instance === lead ? {...subject, targetViewX: viewpoint.leadViewX} : subject;
    const minScale = instance === landmarks[0] ? MIN_BEST_KNOWN_BACKDROP_SCALE : 0;
    return {...subject, idealScale: Math.max(minScale, viewpoint.backdropScale), targetViewX: viewpoint.backdropViewX};
  }
  return keepOrderOfHeights(landmarks.toSorted((first, second) => Number(second === lead) - Number(first === lead)).map(createSubject));
}

export function needsWater({landmark}: LandmarkInstance): boolean {
  return landmark.site === 'waterfront' || landmark.site === 'island';
}

/** A town's only bridge, if it spans a gorge, gets banks as high as its deck. Among other bridges it brings its own cliffs. */
export function hasRaisedBanks(landmarks: readonly LandmarkInstance[]): boolean {
  const bridges = landmarks.filter(({landmark}) => isBridge(landmark));
  return bridges.length === 1 && bridges[0].landmark.site === 'gorge';
}
