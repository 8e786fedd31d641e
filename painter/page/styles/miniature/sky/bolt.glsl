// One segment of lightning with its glow. `vParameters` is its length and thickness in view units.

const vec3 CORE_COLOR = vec3(1.0, 0.99, 0.94);
const vec3 GLOW_COLOR = vec3(0.72, 0.74, 1.0);

void main() {
  vec2 offset = abs(vLocal) * vSize * 0.5;
  float segmentDistance = length(vec2(max(offset.x - vParameters.x * 0.5, 0.0), offset.y));
  float core = smoothRamp(uPixelSize, -uPixelSize, segmentDistance - vParameters.y * 0.5);
  float glow = exp(-segmentDistance / 2.4) * vParameters.y * vParameters.x * 0.075 * smoothRamp(0.5, 0.25, segmentDistance / vSize.y);
  fragmentColor = mix(vec4(GLOW_COLOR, 0.8) * glow, vec4(CORE_COLOR, 1.0), core) * vColor.a;
}
