import type {Color} from 'three';

import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {createPigment} from '@veduta/painter/page/styles/watercolor/pigments';

/** What a brush carries for dab.glsl and stroke.glsl. */
export interface SpritePigment {
  pigment: Color;
  /** The fraction of the existing pigment that it removes. At 0 it is a transparent glaze. */
  lift?: number;
  /** From 0 to 1: the softness of a dab, or the dryness of a stroke. */
  texture?: number;
  /** A mark of weather is fainter over the town than over the sky, and stays off the margin. */
  isWeather?: boolean;
}

export const ZERO_DENSITY = createPigment(0xffffff);

export function setSpritePigment(sprite: Sprite, {pigment, lift = 0, texture = 0, isWeather = false}: SpritePigment): Sprite {
  return {...sprite, color: pigment, parameters: [lift, texture, Number(isWeather)]};
}

export function scaleSprite(sprite: Sprite, widthFactor: number, heightFactor = widthFactor): Sprite {
  return {...sprite, width: sprite.width * widthFactor, height: sprite.height * heightFactor};
}
