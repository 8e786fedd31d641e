// The inputs from choosePaper.vertex.glsl, and the shading that varies within a triangle.
#include "../include/paper.glsl"

// They multiply the faces that turn away from the lamp, and those that turn to it.
const vec3 FOLD_SHADE = vec3(0.58, 0.54, 0.78);
const vec3 FOLD_LIGHT = vec3(1.14, 1.09, 0.98);
const vec3 STREET_LIGHT = vec3(1.0, 0.68, 0.36);
const vec3 STREET_LIGHT_RIM = vec3(0.86, 0.3, 0.5);
// The half width of the light before a landmark and its reach, in view units.
const vec2 LIGHT_PATH = vec2(36.0, 92.0);

in vec3 vPosition;
in vec3 vNormal;
in vec3 vPaper;
// The tag (x), the strength of folds (y), and 1 for a street (z) or a landform (w).
flat in vec4 vTraits;

layout(location = 0) out vec4 fragmentColor;

// Cuts a curved or angled surface from a few papers, which darken away from the lamp.
vec3 getFoldTint() {
  float turn = round(vNormal.x * 3.4 - min(vNormal.y, 0.0) * 2.0) / 3.0;
  return mix(vec3(1.0), turn > 0.0 ? FOLD_SHADE : FOLD_LIGHT, min(max(turn, -2.0 * turn), 1.0) * vTraits.y);
}

// The landmark's light falls down the street or the path before it, after dark and in rain.
vec3 addLightPath(vec3 color) {
  float drop = max(0.0, uFocus.y - 0.5 * uFocus.w - vPosition.y);
  vec2 offset = vec2((vPosition.x - uFocus.x) / (LIGHT_PATH.x + 0.5 * drop), drop / LIGHT_PATH.y);
  float light = saturate(1.0 - dot(offset, offset));
  vec3 lit = mix(STREET_LIGHT_RIM, STREET_LIGHT, light * light * light) * (0.72 + 0.75 * getLuminance(color));
  return mix(color, lit, light * light * vTraits.z * max(0.9 * getBacklighting(), 0.35 * uWetness) * uToning);
}
