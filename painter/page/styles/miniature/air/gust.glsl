// A curved stroke of wind that runs along its sprite. `vParameters` is its age and a random number.

void main() {
  float along = vLocal.x * uWindSign;
  float curve = 0.5 * sin(along * 2.6 + vParameters.y * TAU);
  float fromHead = (vParameters.x * 1.4 - 0.1 - along) / 1.2;
  float strength = smoothRamp(0.0, 0.15, fromHead) * smoothRamp(1.0, 0.15, fromHead) * smoothRamp(1.0, 0.8, abs(along));
  float lineDistance = abs(vLocal.y - curve) * vSize.y * 0.5;
  float stroke = smoothRamp(uPixelSize + 0.08, 0.0, lineDistance - 0.3 * strength) * 0.72 + smoothRamp(1.4, 0.0, lineDistance) * 0.14;
  fragmentColor = vec4(mix(vec3(1.0), vec3(0.62, 0.7, 0.94), uDarkness), 1.0) * stroke * strength * vColor.a;
}
