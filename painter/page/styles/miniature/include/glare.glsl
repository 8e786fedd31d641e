// The glare of a point of light in a lens: a soft halo with four points, which ends at a distance of 1.

float getGlare(vec2 offset) {
  float falloff = smoothRamp(1.0, 0.0, length(offset));
  return (exp(-length(offset) * 7.0) * 1.8 + exp(-min(abs(offset.x), abs(offset.y)) * 26.0) * falloff * 0.6) * falloff;
}
