import {clamp, interpolate} from '@veduta/painter/models/kit/math';

/** An sRGB colour as 0xRRGGBB. */
export type Color = number;

/** Returns the red, green and blue channels, each from 0 to 1. */
export function splitColor(color: Color): [red: number, green: number, blue: number] {
  return [getChannel(color, 16), getChannel(color, 8), getChannel(color, 0)];
}

function toByte(channel: number): number {
  return Math.round(clamp(channel, 0, 1) * 255);
}

function joinChannels(red: number, green: number, blue: number): Color {
  return (toByte(red) << 16) | (toByte(green) << 8) | toByte(blue);
}

function getChannel(color: Color, shift: number): number {
  return ((color >> shift) & 255) / 255;
}

export function mixColors(start: Color, end: Color, fraction: number): Color {
  const mixChannel = (shift: number): number => interpolate(getChannel(start, shift), getChannel(end, shift), fraction);
  return joinChannels(mixChannel(16), mixChannel(8), mixChannel(0));
}

/** Darkens `color` with a `factor` below 1 and lightens it with one above. */
export function scaleColor(color: Color, factor: number): Color {
  return joinChannels(getChannel(color, 16) * factor, getChannel(color, 8) * factor, getChannel(color, 0) * factor);
}
