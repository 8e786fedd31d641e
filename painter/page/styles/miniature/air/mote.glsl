// A firefly or a speck of light in the air.

const vec3 MOTE_COLOR = vec3(1.2, 0.82, 0.36);

void main() {
  float radius = length(vLocal);
  float speck = exp(-radius * 5.0) * 2.2 * smoothRamp(1.0, 0.5, radius);
  fragmentColor = vec4(MOTE_COLOR, 0.6) * min(speck, 1.0) * vColor.a;
}
