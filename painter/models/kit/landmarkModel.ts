import type {Builder, Model} from '@veduta/painter/models/kit/builder';
import type {Color} from '@veduta/painter/models/kit/color';
import {getRampLength, type Hill, type Landmark, type Span, type SpanLandmark} from '@veduta/painter/models/kit/landmark';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {listPoints} from '@veduta/painter/models/kit/polygons';
import {addGorgeCliffs} from '@veduta/painter/models/kit/terrain/gorge';
import {addHill} from '@veduta/painter/models/kit/terrain/hill';

const WARM_FLOODLIGHT: Color = 0xffca8a;
const RAMP_ROAD: Surface = {color: 0x7c8190, material: 'road'};
const RAMP_WALL: Surface = {color: 0xd9cdb8, material: 'stone', floodlight: 0};
const RAMP_PARAPET_HEIGHT = 0.5;

function addRamps(builder: Builder, {length, deck}: Span): void {
  const run = getRampLength(deck.height);
  const wall = listPoints([0, 0], [run, 0], [run, RAMP_PARAPET_HEIGHT], [0, deck.height + RAMP_PARAPET_HEIGHT]);
  builder.mirrorX(() => {
    builder.addExtrusion(RAMP_ROAD, {outline: listPoints([0, 0], [run, 0], [0, deck.height]), depth: deck.width, x: length / 2});
    builder.mirrorZ(() => builder.addExtrusion(RAMP_WALL, {outline: wall, depth: 0.4, x: length / 2, z: deck.width / 2}));
  });
}

export interface SpanOptions {
  /** The default is the middle of the span's range. */
  spanLength?: number;
  /** False where the banks are as high as the deck. */
  hasRamps?: boolean;
}

function buildSpan(builder: Builder, landmark: SpanLandmark, {spanLength = (landmark.length[0] + landmark.length[1]) / 2, hasRamps = true}: SpanOptions): void {
  const span = {length: spanLength, deck: landmark.deck};
  const addApproaches = landmark.site === 'gorge' ? addGorgeCliffs : addRamps;
  if (hasRamps) addApproaches(builder, span);
  landmark.build(builder, span);
}

function buildOnHill(builder: Builder, {hill, build}: Model & {hill?: Hill}): void {
  if (hill) addHill(builder, hill);
  builder.addAtPose({y: hill?.height}, () => build(builder));
}

/** Returns a landmark together with what its site adds: a hill, ramps or cliffs. */
export function createLandmarkModel(landmark: Landmark, spanOptions: SpanOptions = {}): Model {
  const {floodlight = WARM_FLOODLIGHT} = landmark;
  switch (landmark.site) {
    case 'span':
    case 'gorge':
      return {floodlight, build: builder => buildSpan(builder, landmark, spanOptions)};
    case 'hilltop':
    case 'island':
      return {floodlight, build: builder => buildOnHill(builder, landmark)};
    default:
      return {floodlight, build: landmark.build};
  }
}
