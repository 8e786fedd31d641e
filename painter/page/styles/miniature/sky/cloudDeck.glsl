// Blends an overcast sky over the backdrop: billowing banks that grow and darken towards the zenith, with rain shafts below.

const int BANK_COUNT = 6;
// In view units.
const float LOWEST_BANK_HEIGHT = 44.0;

// Rounded lumps with creases between them.
float getBillows(vec2 point) {
  vec3 octaves = vec3(getNoise(point), getNoise(point * 2.3 + 11.0), getNoise(point * 5.1 + 37.0)) * 2.0 - 1.0;
  return dot(sqrt(octaves * octaves + 0.015), vec3(0.9, 0.42, 0.17));
}

vec4 getRainShafts() {
  float across = vView.x + vView.y * uWindSign * (0.08 + 0.7 * uWind);
  float shafts = smoothRamp(0.3, 0.85, getNoise(vec2(across * 0.09, 0.0) + uSeedOffset) * 0.7 + getNoise(vec2(across * 0.35, vView.y * 0.01)) * 0.3);
  return vec4(uCloudShadeColor, 1.0) * shafts * uRainfall * 0.5 * smoothRamp(-15.0, 55.0, vView.y);
}

void main() {
  vec4 deck = getRainShafts();
  for (int bank = 0; bank < BANK_COUNT; bank++) {
    float altitude = float(bank) / float(BANK_COUNT - 1);
    float size = 17.0 + 26.0 * altitude;
    vec2 point = vView / size * vec2(1.0 - 0.45 * uWind, 1.7) + uSeedOffset + float(bank) * 17.0;
    float billows = getBillows(point);
    float tilt = (getCellNoise(uSeedOffset + float(bank)) - 0.5) * 0.2 * vView.x;
    float depth = (vView.y + tilt - LOWEST_BANK_HEIGHT - altitude * (52.0 + 62.0 * altitude)) / size + (billows - 0.55) * 0.5;

    vec3 underside = mix(uCloudShadeColor, uZenithColor * 0.9, 0.1 + 0.9 * altitude);
    vec3 top = mix(mix(uCloudLitColor, uHorizonColor, 0.5), uZenithColor * 1.35, sqrt(altitude) * 0.95);
    vec3 color = mix(underside, top, smoothRamp(-0.1, 1.0, depth - (billows - 0.55) * 0.9));
    color += uGlowColor * 0.4 * (1.0 - altitude) * (1.0 - altitude) * smoothRamp(0.3, 0.0, depth);
    // Showers leave gaps of clear sky between the banks.
    float thickness = smoothRamp(0.3, -0.3, depth - 0.1 - 6.0 * pow(uOvercast, 4.0));
    deck = mix(deck, vec4(color, 1.0), smoothRamp(-0.04, 0.14 + uFog * 0.6, depth) * thickness * (0.4 + 0.45 * sqrt(altitude)) * sqrt(uOvercast));
  }
  fragmentColor = deck * (1.0 - 0.65 * uFog);
}
