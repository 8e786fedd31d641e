// Cuts a reflection into slivers of paper, which slide against each other.
#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shapes.glsl"
#include "../include/paper.glsl"

// In view units.
const float STRIP_HEIGHT = 2.1;
const float SLIDE = 1.8;
const float PINCH_SPACING = 19.0;
// The part of a strip's height that its paper fills.
const float MAX_FILL = 0.66;
const float SHADOW_OPACITY = 0.22;

// Blurred, so that a sliver tapers where its source ends.
uniform sampler2D uReflections;

float getOpacity(int material) {
  if (material == MATERIAL_WATER) return 0.86;
  if (material == MATERIAL_ICE) return 0.5;
  return material == MATERIAL_ROAD || material == MATERIAL_PAVING ? 0.92 * uWetness : 0.0;
}

void main() {
  float strip = floor(vView.y / STRIP_HEIGHT);
  float offset = vView.y - (strip + 0.5) * STRIP_HEIGHT;
  float random = getCellNoise(vec2(strip, 3.0));
  float x = vView.x + SLIDE * (1.0 + uWind) * getWave(random + uPhase * 2.0);
  vec4 mirrored = sampleLayer(uReflections, toTownUv(vec2(x, vView.y - offset)));

  float pinch = saturate(0.75 + 0.75 * getWave(x / PINCH_SPACING + random * 9.0));
  float halfHeight = STRIP_HEIGHT * 0.5 * MAX_FILL * pinch * (1.25 * mirrored.a - 0.25);
  float coverage = getCoverage(abs(offset) - halfHeight);
  float shadow = smoothRamp(0.25, 0.0, abs(offset + 0.15) - halfHeight) * smoothRamp(0.05, 0.3, halfHeight) * SHADOW_OPACITY;

  vec3 color = mirrored.rgb / max(mirrored.a, 0.01);
  // Dark windows would average out to a dull wall.
  color = mix(color, color / max(getMaxChannel(color), 0.01), 0.75);
  vec4 paper = mix(vec4(uPaperShadow, 1.0) * shadow, vec4(color, 1.0), coverage);
  fragmentColor = paper * getOpacity(readMaterial(toTexel(vView)));
}
