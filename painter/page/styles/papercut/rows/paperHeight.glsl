// Reads depth as the height of stacked sheets.

uniform sampler2D uPaperDepth;

vec2 toPaperUv(vec2 offset) {
  return toAreaUv(vView + offset, uTargetArea);
}

float readHeight(vec2 offset) {
  return toViewDepth(sampleLayer(uPaperDepth, toPaperUv(offset)).r);
}
