// A snowflake. The nearest, by `vParameters.x`, are out of focus.

void main() {
  vec3 color = mix(vec3(1.0), vec3(0.84, 0.89, 1.0), uDarkness);
  fragmentColor = vec4(color, 1.0) * smoothRamp(1.0, 0.45 - 0.3 * vParameters.x, length(vLocal)) * (0.95 - 0.45 * vParameters.x) * vColor.a;
}
