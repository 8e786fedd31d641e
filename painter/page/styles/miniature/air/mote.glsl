// A firefly or a speck of light in the air. The nearest, by `vParameters.x`, open into discs of bokeh.

const vec3 MOTE_COLOR = vec3(1.2, 0.82, 0.36);

void main() {
  float radius = length(vLocal);
  float speck = exp(-radius * 5.0) * 2.2 * smoothRamp(1.0, 0.5, radius);
  float bokeh = smoothRamp(1.0, 0.88, radius) * (0.13 + 0.06 * smoothRamp(0.5, 0.9, radius));
  fragmentColor = vec4(MOTE_COLOR, 0.6) * min(mix(speck, bokeh, vParameters.x), 1.0) * vColor.a;
}
