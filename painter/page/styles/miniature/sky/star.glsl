// A star. The brightest, by `vParameters.x`, have four points.

void main() {
  vec2 offset = abs(vLocal);
  float core = getGaussian(offset * 6.0);
  float points = exp(-min(offset.x, offset.y) * 26.0) * smoothRamp(1.0, 0.0, max(offset.x, offset.y)) * smoothRamp(0.4, 1.0, vParameters.x);
  vec3 color = mix(vec3(0.8, 0.87, 1.0), vec3(1.0, 0.96, 0.86), vParameters.x);
  fragmentColor = vec4(color, 0.6) * saturate(core * 1.4 + points * 0.8) * vColor.a;
}
