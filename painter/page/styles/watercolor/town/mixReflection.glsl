// Mixes the pigment of water and wet streets from their own wash and what they mirror. It is transparent elsewhere.

#include "../../../shaders/include/reflection.glsl"
#include "../include/pigment.glsl"
#include "../include/skyHeights.glsl"

// How far the sky's reflection is stretched towards the camera, so that near water mirrors the deep colors overhead.
const float SKY_STRETCH = 1.25;

uniform sampler2D uTown;
uniform sampler2D uSky;

vec3 readMirroredSky() {
  float drop = max(uHorizonHeight - vView.y, 0.0);
  float y = isPerspective() ? getSkyBase() + 4.0 + drop * SKY_STRETCH : 70.0 + drop;
  return sampleLayer(uSky, toFrameUv(vec2(vView.x * 0.9, y))).rgb;
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  Reflection reflection = traceReflection(surface.position);
  vec3 own = sampleLayer(uTown, toTownUv(vView)).rgb;
  vec4 town = sampleLayer(uTown, toTownUv(reflection.view)) * reflection.coverage;
  float night = getNightLevel();
  vec3 sky = readMirroredSky();

  // Where the camera looks down into water, it shows more of its own color and less of the town, so that a river stays one clear ribbon.
  float steepness = smoothRamp(0.03, 0.35, getCameraDirection(surface.position).y);
  vec3 openWater = removeGray(mix(sky + own * 0.12, own, 0.35 + 0.4 * steepness), 0.2) * (1.0 - 0.35 * steepness * uOvercast * (1.0 - night));
  // Lights keep their gold, and everything else takes the water's blue.
  float glow = night * smoothRamp(0.6, 0.25, town.r * DENSITY_RANGE);
  vec3 mirroredTown = town.rgb * 0.74 + mix(own * vec3(0.28, 0.22, 0.04), blendPigment(GAMBOGE * 0.2 + ROSE * 0.1, 0.0).rgb, glow);
  vec3 water = mix(openWater, mirroredTown, town.a * (1.0 - 0.5 * steepness * (1.0 - glow)));
  // A wet street is the palest thing in the town, and so sets off the people on it.
  vec3 openStreet = mix(sky * mix(0.5, 1.0, night), own, 0.3 + 0.2 * night);
  vec3 street = mix(openStreet, removeGray(town.rgb, 0.3) * 0.9 + own * 0.1, town.a * 0.85);
  // At night it darkens towards the camera, which leaves the lamps' streaks as its lights.
  street = mix(street, sky * 0.85, 0.5 * night * smoothRamp(5.0, -30.0, vView.y) * (1.0 - 0.6 * glow));
  float strength = 1.0 - 0.8 * getEdgeDilution(vView);
  fragmentColor = vec4((isWater(surface) ? water : street) * strength, 1.0) * float(isWater(surface) || isStreet(surface));
}
