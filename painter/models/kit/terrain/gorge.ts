import type {Builder} from '@veduta/painter/models/kit/builder';
import {createArch} from '@veduta/painter/models/kit/curves';
import type {Deck, Span} from '@veduta/painter/models/kit/landmark';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {interpolate, smoothStep} from '@veduta/painter/models/kit/math';
import {sampleFractalNoise} from '@veduta/painter/models/kit/noise';
import {GROUND_COVERS} from '@veduta/painter/models/kit/terrain/cover';
import {addTerrain} from '@veduta/painter/models/kit/terrain/terrain';

const CLIFF_WIDTH = 19;
/** Along the river. */
const CLIFF_LENGTH = 26;
const SPUR_RELIEF = 0.5;
/** How far a cliff rises above the road that tunnels into it. */
const OVERBURDEN = 4;
const PORTAL_HEIGHT = 4.2;
const PORTAL_STONE: Surface = {color: 0xc8b8a0, material: 'masonry'};
const TUNNEL_DARKNESS: Surface = {color: 0x38343e, material: 'plaster', floodlight: 0};
const CLIFF_COVER = {...GROUND_COVERS.forest, rock: 0xb0a090, cliffAngle: 62};

function addTunnelPortal(builder: Builder, {width, height}: Deck): void {
  const depth = CLIFF_WIDTH / 3;
  builder.addBox(PORTAL_STONE, {width: width + 1.6, height: height + PORTAL_HEIGHT, depth, z: -depth / 2});
  builder.addFeature(() => builder.addShape(TUNNEL_DARKNESS, {outline: createArch({width, height: PORTAL_HEIGHT - 0.7}), y: height}));
}

/** A wooded cliff at each end of a high bridge, whose road continues through a tunnel. */
export function addGorgeCliffs(builder: Builder, {length, deck}: Span): void {
  function getHeight(x: number, z: number): number {
    const distance = Math.hypot(x / CLIFF_WIDTH, z / CLIFF_LENGTH) * 2;
    const spur = sampleFractalNoise(x * 0.2 + 9, z * 0.25) - 0.5;
    // The face towards the river is sheer, and the other sides are wooded slopes.
    const crestDistance = interpolate(0.78, 0.42, smoothStep(-CLIFF_WIDTH / 2, 0, x));
    return (deck.height + OVERBURDEN) * (1 + spur * SPUR_RELIEF) * smoothStep(1, crestDistance, distance);
  }
  builder.mirrorX(() => {
    addTerrain(builder, {width: CLIFF_WIDTH, depth: CLIFF_LENGTH, getHeight, cover: CLIFF_COVER, hasOutcrops: true, x: (length + CLIFF_WIDTH) / 2 - 1});
    builder.addAtPose({x: length / 2, yaw: -90}, () => addTunnelPortal(builder, deck));
  });
}
