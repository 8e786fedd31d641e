// The air between the camera and a point: haze that grows with distance, and a layer of fog that towers rise out of.

#ifndef ATMOSPHERE
#define ATMOSPHERE

#include "sky.glsl"

// Haze is thinner by a third at this height, in scene units.
const float HAZE_SCALE_HEIGHT = 45.0;
// Thin haze scatters the blue of this altitude. Thick haze has the horizon's color.
const float THIN_HAZE_ALTITUDE = 0.3;
const float MAX_FOG_PATH_LENGTH = 4.0;

// The plane from which distance is measured. A point's distance is 1 at the subject.
uniform vec4 uDistancePlane;
// The distance at which haze starts, then its linear and quadratic density.
uniform vec3 uHazeProfile;
// The output of fogTop.glsl, over the frame.
uniform sampler2D uFogTop;
// The farthest distance at which a ray meets the fog's top, then the fog's constant and linear density.
uniform vec3 uFogProfile;

float getRelativeDistance(vec3 position) {
  return dot(uDistancePlane, vec4(position, 1.0));
}

// 0 at the subject and 1 at infinity.
float getDefocus(vec3 position) {
  return abs(1.0 - 1.0 / getRelativeDistance(position));
}

// The premultiplied fog in front of `position`.
vec4 getFog(vec3 position, vec2 view) {
  vec4 top = sampleLayer(uFogTop, toFrameUv(view));
  float pathLength = max(getRelativeDistance(position), 1e-3);
  float rayHeight = mix(uCamera.y, position.y, min(uFogProfile.x / pathLength, 1.0));
  float immersion = saturate(1.0 - rayHeight / max(top.a, 1.0));
  float density = max(uFogProfile.y + uFogProfile.z * min(pathLength, MAX_FOG_PATH_LENGTH), 0.0);
  return vec4(top.rgb, 1.0) * (1.0 - exp(-density * immersion * immersion));
}

// The premultiplied haze and fog in front of `position`.
vec4 getAtmosphere(vec3 position, vec2 view) {
  float depth = max(getRelativeDistance(position) - uHazeProfile.x, 0.0);
  float thinning = 0.3 + 0.85 * HAZE_SCALE_HEIGHT / (HAZE_SCALE_HEIGHT + max(position.y, 0.0));
  float transmittance = exp(-depth * (uHazeProfile.y + uHazeProfile.z * depth) * thinning);
  float blueness = saturate(transmittance * (0.6 + 1.2 * uOvercast) + max(getAltitude(view), 0.0) * (1.0 + 1.2 * uSkyCompression) / THIN_HAZE_ALTITUDE);
  vec3 root = mix(mix(uSkyRoots[0], uSkyRoots[1], 0.12), mix(uSkyRoots[1], uSkyRoots[2], 0.45 + 0.25 * uOvercast), blueness);
  vec4 haze = vec4(root * root + getSunGlow(view.x, 0.0) * (1.0 - blueness * uOvercast * 0.7), 1.0);
  vec4 fog = getFog(position, view);
  return fog + haze * (1.0 - transmittance) * (1.0 - fog.a);
}

#endif
