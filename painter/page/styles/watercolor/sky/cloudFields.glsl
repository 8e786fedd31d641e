// Writes the smooth fields that shape the sky's washes: two cloud layers (r, g), how far the first is an underside (b), and brush streaks (a).

// The slant of the brush strokes, in radians.
uniform float uStrokeSlant;

float getCloudField(vec2 point) {
  return getFractalNoise(point * vec2(0.019 - 0.008 * uWind, 0.045));
}

void main() {
  vec2 point = getRotation(uStrokeSlant * 0.8) * vView + uSeedOffset * 5.0;
  vec2 warped = point + (vec2(getNoise(point * 0.07), getNoise(point * 0.07 + 31.0)) - 0.5) * 11.0;
  float cloud = getCloudField(warped);
  float underside = getCloudField(warped + vec2(0.0, 5.0)) - getCloudField(warped - vec2(0.0, 5.0));
  vec2 rainPoint = vec2(vView.x + vView.y * uWindSign * (0.12 + 0.7 * uWind), vView.y) * vec2(0.11, 0.008);
  float streaks = getFractalNoise(uRainfall > 0.0 ? rainPoint + uSeedOffset : point * vec2(0.012, 0.11));
  fragmentColor = vec4(cloud - 0.5, getCloudField(warped * 1.3 + 300.0) - 0.5, underside, streaks - 0.5);
}
