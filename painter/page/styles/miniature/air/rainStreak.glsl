// A falling drop, drawn out by the exposure.

void main() {
  vec3 color = mix(vec3(0.95, 0.98, 1.0), vec3(0.72, 0.8, 0.98), uDarkness);
  fragmentColor = vec4(color, 1.0) * (1.0 - vLocal.x * vLocal.x) * smoothRamp(1.0, -0.5, vLocal.y) * smoothRamp(-1.0, -0.85, vLocal.y) * vColor.a;
}
