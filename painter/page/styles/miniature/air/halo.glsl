// The glare of a beacon or of a sparkle: a soft halo with four points.

void main() {
  vec2 offset = abs(vLocal);
  float falloff = smoothRamp(1.0, 0.0, length(offset));
  float glare = exp(-length(offset) * 7.0) * 1.8 + exp(-min(offset.x, offset.y) * 30.0) * falloff * 0.5;
  fragmentColor = vec4(vColor.rgb, 0.3) * glare * falloff * vColor.a;
}
