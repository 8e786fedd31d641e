import {clamp, interpolate} from '@veduta/painter/models/kit/math';

/** An sRGB colour as 0xRRGGBB. */
export type Color = number;

/** Returns the red, green and blue channels, each from 0 to 1. */
export function splitColor(color: Color): [red: number, green: number, blue: number] {
  return [(color >> 16) / 255, ((color >> 8) & 255) / 255, (color & 255) / 255];
}

function toByte(channel: number): number {
  return Math.round(clamp(channel, 0, 1) * 255);
}

function joinChannels(red: number, green: number, blue: number): Color {
  return (toByte(red) << 16) | (toByte(green) << 8) | toByte(blue);
}

export function mixColors(start: Color, end: Color, fraction: number): Color {
  const from = splitColor(start);
  const to = splitColor(end);
  return joinChannels(interpolate(from[0], to[0], fraction), interpolate(from[1], to[1], fraction), interpolate(from[2], to[2], fraction));
}

/** Darkens `color` with a `factor` below 1 and lightens it with one above. */
export function scaleColor(color: Color, factor: number): Color {
  const channels = splitColor(color);
  return joinChannels(channels[0] * factor, channels[1] * factor, channels[2] * factor);
}
