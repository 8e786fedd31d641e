// The backdrop with the arch cut out of it, and the arch's gilded molding, in premultiplied display colors.

#include "../include/arch.glsl"

// In view units.
const float MOLDING_WIDTH = 2.6;
const float SHADOW_WIDTH = 3.5;
// The fraction of the width that the inner bead takes.
const float BEAD_FRACTION = 0.34;
const vec3 SHADED_GOLD = vec3(0.36, 0.21, 0.07);
const vec3 LIT_GOLD = vec3(0.9, 0.68, 0.28);
const vec3 GLEAM = vec3(0.22, 0.26, 0.34);

uniform sampler2D uSurround;

// Two rounded beads side by side. `across` is 0 on the inner edge and 1 on the outer.
vec3 getMoldingColor(float across) {
  float slope = across < BEAD_FRACTION ? across / BEAD_FRACTION * 2.0 - 1.0 : (across - BEAD_FRACTION) / (1.0 - BEAD_FRACTION) * 2.0 - 1.0;
  vec2 outwards = normalize(vec2(vView.x, max(vView.y - uArch.x, 1e-3)));
  vec3 normal = vec3(outwards * slope, sqrt(saturate(1.0 - slope * slope)));
  float light = saturate(dot(normal, vec3(0.5 * sign(toView(uSunDirection).x), 0.5, 0.7)));
  float square = light * light;
  return mix(SHADED_GOLD, LIT_GOLD, square) + GLEAM * square * square * square * square;
}

void main() {
  float archDistance = getArchDistance(vView);
  vec4 surround = sampleLayer(uSurround, toFrameUv(vView));
  vec4 innerShadow = vec4(0.0, 0.0, 0.04, 0.3) * smoothRamp(-SHADOW_WIDTH, SHADOW_WIDTH * 0.5, archDistance);
  vec4 color = mix(innerShadow, vec4(getMoldingColor(saturate(archDistance / MOLDING_WIDTH)), 1.0), saturate(archDistance / uPixelSize));
  fragmentColor = isAboveArchFoot(vView) ? mix(color, surround, saturate((archDistance - MOLDING_WIDTH) / uPixelSize)) : surround;
}
