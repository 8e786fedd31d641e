// Blends distant curtains of rain over the backdrop.

void main() {
  float across = vView.x + vView.y * uWindSign * (0.08 + 0.7 * uWind);
  float shafts = smoothRamp(0.3, 0.85, getNoise(vec2(across * 0.09, 0.0) + uSeedOffset) * 0.7 + getNoise(vec2(across * 0.35, vView.y * 0.01)) * 0.3);
  fragmentColor = vec4(uCloudShadeColor, 1.0) * shafts * sqrt(uRainfall) * 0.3 * smoothRamp(-15.0, 55.0, vView.y) * smoothRamp(95.0, 60.0, vView.y);
}
