import type {Builder} from '@veduta/painter/models/kit/builder';
import {createArch} from '@veduta/painter/models/kit/curves';
import type {Deck, Span} from '@veduta/painter/models/kit/landmark';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {interpolate, smoothStep} from '@veduta/painter/models/kit/math';
import {GROUND_COVERS} from '@veduta/painter/models/kit/terrain/cover';
import {addTerrain} from '@veduta/painter/models/kit/terrain/terrain';

const CLIFF_SIZE = 19;
/** How far a cliff rises above the road that tunnels into it. */
const OVERBURDEN = 6;
const PORTAL_HEIGHT = 4.2;
const PORTAL_STONE: Surface = {color: 0xc8b8a0, material: 'masonry'};
const TUNNEL_DARKNESS: Surface = {color: 0x38343e, material: 'plaster', floodlight: 0};
const CLIFF_COVER = {...GROUND_COVERS.forest, rock: 0xb0a090, cliffAngle: 62, isStratified: true};

function addTunnelPortal(builder: Builder, {width, height}: Deck): void {
  const depth = CLIFF_SIZE / 3;
  builder.addBox(PORTAL_STONE, {width: width + 1.6, height: height + PORTAL_HEIGHT, depth, z: -depth / 2});
  builder.addFeature(() => builder.addShape(TUNNEL_DARKNESS, {outline: createArch({width, height: PORTAL_HEIGHT - 0.7}), y: height}));
}

/** A wooded cliff at each end of a high bridge, whose road continues through a tunnel. */
export function addGorgeCliffs(builder: Builder, {length, deck}: Span): void {
  function getHeight(x: number, z: number): number {
    const distance = Math.hypot(x, z) / (CLIFF_SIZE / 2);
    return interpolate(deck.height + OVERBURDEN, deck.height, distance ** 2) * smoothStep(1, 0.62, distance);
  }
  builder.mirrorX(() => {
    addTerrain(builder, {width: CLIFF_SIZE, depth: CLIFF_SIZE, getHeight, cover: CLIFF_COVER, x: (length + CLIFF_SIZE) / 2 - 1});
    builder.addAtPose({x: length / 2, yaw: -90}, () => addTunnelPortal(builder, deck));
  });
}
