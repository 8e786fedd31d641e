// Pro only. Blends cirrus and rays of light over the backdrop, and the Milky Way on a clear night.

const vec3 GALAXY_CORE_COLOR = vec3(0.2, 0.14, 0.2);
const vec3 GALAXY_EDGE_COLOR = vec3(0.02, 0.035, 0.09);

float getCirrus() {
  vec2 point = getRotation(-0.22 * uWindSign) * vView;
  point.y += 20.0 * getNoise(point * 0.016 + uSeedOffset);
  float fibres = getFractalNoise(point * vec2(0.022, 0.2) + uSeedOffset);
  float patches = getFractalNoise(point * vec2(0.012, 0.04) + uSeedOffset.yx);
  return smoothRamp(0.5, 0.78, patches * 0.6 + fibres * 0.45) * smoothRamp(20.0, 60.0, vView.y) * smoothRamp(150.0, 85.0, vView.y);
}

float getLightRays() {
  vec2 fromSource = vView - mix(uDiscPosition, vec2(uDiscPosition.x, 125.0), uOvercast);
  vec2 direction = normalize(fromSource + 1e-4);
  float rays = smoothRamp(0.35, 0.9, getNoise(direction * 5.0 + uSeedOffset) * 0.65 + getNoise(direction * 13.0 + uSeedOffset) * 0.35);
  float clearSkyReach = exp(-length(fromSource) / 46.0) * uSunVisibility;
  float overcastReach = smoothRamp(92.0, 55.0, vView.y) * smoothRamp(-30.0, 30.0, vView.y) * uOvercast * 0.5;
  return rays * (clearSkyReach + overcastReach);
}

vec3 getMilkyWay() {
  vec2 point = getRotation(0.9 * sign(uDiscPosition.x)) * (vView - vec2(-0.5 * uDiscPosition.x, 90.0));
  float dust = getFractalNoise(point * vec2(0.05, 0.09) + uSeedOffset);
  float across = point.y / 19.0 + (dust - 0.5);
  float band = exp(-across * across);
  float darkLane = smoothRamp(0.05, 0.4, abs(across + (dust - 0.5) * 1.6));
  return (GALAXY_EDGE_COLOR * band + GALAXY_CORE_COLOR * band * band * dust * (0.3 + 0.7 * darkLane)) * smoothRamp(15.0, 70.0, vView.y);
}

void main() {
  float cirrus = getCirrus() * (1.0 - uOvercast) * mix(0.7, 0.15, uDarkness);
  fragmentColor = vec4(uCloudLitColor * 1.1 * cirrus + uGlowColor * getLightRays() * 0.9 + getMilkyWay() * uStarVisibility * 0.7, cirrus);
}
