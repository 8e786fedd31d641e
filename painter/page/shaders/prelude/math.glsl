// Number and colour functions that every shader has.

const float PI = 3.14159265;
const float TAU = 6.28318531;
const float GOLDEN_ANGLE = 2.39996323;
const float DISPLAY_GAMMA = 2.2;

#define saturate(value) clamp(value, 0.0, 1.0)
// Layers have no mipmaps, and an explicit level spares the derivatives.
#define sampleLayer(layer, uv) textureLod(layer, uv, 0.0)
// Reads a filtered layer without filtering, which is faster.
#define fetchLayer(layer, uv) texelFetch(layer, ivec2((uv) * vec2(textureSize(layer, 0))), 0)

// Rises smoothly from 0 at `start` to 1 at `end`. Unlike in `smoothstep`, `start` may be the greater.
float smoothRamp(float start, float end, float value) {
  float fraction = saturate((value - start) / (end - start));
  return fraction * fraction * (3.0 - 2.0 * fraction);
}

// 1 at the origin and 0.37 at a distance of 1.
float getGaussian(vec2 offset) {
  return exp(-dot(offset, offset));
}

mat2 getRotation(float angle) {
  float cosine = cos(angle);
  float sine = sin(angle);
  return mat2(cosine, sine, -sine, cosine);
}

// Point `index` of `count` that cover the unit disc evenly. It compiles to a constant in a loop with constant bounds.
vec2 getDiscPoint(int index, int count) {
  float angle = float(index) * GOLDEN_ANGLE;
  return vec2(cos(angle), sin(angle)) * sqrt((float(index) + 0.5) / float(count));
}

// The threshold of a 4 x 4 ordered dither, between 0 and 1.
float getBayerThreshold(vec2 pixel) {
  int y = int(pixel.y);
  int x = int(pixel.x) ^ y;
  return (float((x & 1) * 8 + (y & 1) * 4 + (x & 2) + ((y & 2) >> 1)) + 0.5) / 16.0;
}

float getLuminance(vec3 color) {
  return dot(color, vec3(0.3, 0.55, 0.15));
}

float getMaxChannel(vec3 color) {
  return max(color.r, max(color.g, color.b));
}

vec3 toLinear(vec3 displayColor) {
  return pow(displayColor, vec3(DISPLAY_GAMMA));
}

vec3 toDisplay(vec3 linearColor) {
  return pow(max(linearColor, 0.0), vec3(1.0 / DISPLAY_GAMMA));
}

vec3 unpackColor(int rgb) {
  return vec3(rgb >> 16, (rgb >> 8) & 255, rgb & 255) / 255.0;
}
