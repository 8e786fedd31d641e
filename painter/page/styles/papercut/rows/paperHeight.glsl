// Reads depth as the height of stacked sheets.

// Just behind `ROW_DEPTHS.back`.
const float SKY_HEIGHT = -400.0;

uniform sampler2D uPaperDepth;

vec2 toPaperUv(vec2 offset) {
  return toAreaUv(vView + offset, uTargetArea);
}

float readHeight(vec2 offset) {
  return max(SKY_HEIGHT, toViewDepth(sampleLayer(uPaperDepth, toPaperUv(offset)).r));
}
