// Noise functions that every shader has. All return values from 0 to 1.

const int NOISE_SIZE = 256;

uniform sampler2D uNoise;
uniform sampler2D uBillows;

// A random value for the unit cell that contains `point`.
float getCellNoise(vec2 point) {
  return texelFetch(uNoise, ivec2(floor(point)) & (NOISE_SIZE - 1), 0).r;
}

// Smooth value noise with features one unit wide.
float getNoise(vec2 point) {
  vec2 cell = floor(point);
  vec2 fraction = point - cell;
  return sampleLayer(uNoise, (cell + fraction * fraction * (3.0 - 2.0 * fraction) + 0.5) / float(NOISE_SIZE)).r;
}

float getFractalNoise(vec2 point) {
  const mat2 OCTAVE = mat2(1.7, 1.1, -1.1, 1.7);
  vec2 second = OCTAVE * point;
  vec2 third = OCTAVE * second;
  return 0.5 * getNoise(point) + 0.27 * getNoise(second) + 0.15 * getNoise(third) + 0.08 * getNoise(OCTAVE * third);
}

// Rounded bumps on bumps, like a cumulus, with a mean near 0.55. It repeats after one unit, which holds eight of the largest.
float getBillows(vec2 point) {
  return sampleLayer(uBillows, point).r;
}

// Noise that flows by `travel` as `phase` grows by 1, and then repeats. Two copies take turns to fade in and out.
float getFlowingNoise(vec2 point, vec2 travel, float phase) {
  vec2 ages = fract(vec2(phase, phase + 0.5));
  vec2 values = vec2(getNoise(point - travel * ages.x), getNoise(point - travel * ages.y + 57.3));
  return 0.5 + dot(values - 0.5, sin(ages * PI));
}
