// Flat shapes, waves and colour ramps for the drawn styles. Distances are in view units and negative inside.

#ifndef SHAPES
#define SHAPES

// The antialiased coverage of a pixel at `edgeDistance` from a shape.
float getCoverage(float edgeDistance) {
  return saturate(0.5 - edgeDistance / uPixelSize);
}

// A bar with round ends that fills a box of `size`.
float getCapsuleDistance(vec2 point, vec2 size) {
  float radius = min(size.x, size.y) * 0.5;
  return length(max(abs(point) - size * 0.5 + radius, 0.0)) - radius;
}

// Five petals.
float getFlowerDistance(vec2 point, float radius) {
  return length(point) - radius * (0.56 + 0.4 * sqrt(abs(cos(2.5 * atan(point.y, point.x)))));
}

// A smooth wave from -1 to 1 with a period of 1, which is cheaper than a sine.
float getWave(float time) {
  return 2.0 * smoothRamp(0.0, 0.5, abs(fract(time) - 0.5)) - 1.0;
}

vec2 getWave(vec2 times) {
  return vec2(getWave(times.x), getWave(times.y));
}

// Interpolates eight colours at a `level` from 0 to 7. A chain of blends is faster than indexing in a software renderer.
vec3 sampleRamp(vec3 ramp[8], float level) {
  vec3 color = ramp[0];
  for (int index = 1; index < 8; index++) color = mix(color, ramp[index], saturate(level - float(index - 1)));
  return color;
}

#endif
