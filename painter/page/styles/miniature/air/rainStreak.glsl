// A falling drop, drawn out by the exposure. In Pro it catches the light of the lamps behind it.

const vec3 DAY_COLOR = vec3(0.86, 0.93, 1.0);
const vec3 NIGHT_COLOR = vec3(0.7, 0.76, 1.0);
const vec3 LAMPLIT_COLOR = vec3(1.7, 1.3, 0.75);
// In view units.
const vec2 TOWN_HEIGHTS = vec2(15.0, 55.0);
const float GLOW_SENSITIVITY = 22.0;

uniform sampler2D uGlow;

uniform float uTownRainOpacity;

void main() {
  float lamplight = IS_LAMPLIT ? saturate(sampleLayer(uGlow, toTownUv(vView)).r * GLOW_SENSITIVITY) : 0.0;
  vec3 color = mix(mix(DAY_COLOR, NIGHT_COLOR, uDarkness), LAMPLIT_COLOR, lamplight);
  float coverage = (1.0 - vLocal.x * vLocal.x) * smoothRamp(1.0, -0.5, vLocal.y) * smoothRamp(-1.0, -0.85, vLocal.y);
  // Full rain would veil the small houses of a tabletop.
  float thinning = mix(uTownRainOpacity, 1.0, smoothRamp(TOWN_HEIGHTS.x, TOWN_HEIGHTS.y, vView.y));
  fragmentColor = vec4(color, 0.85) * coverage * vColor.a * 0.9 * thinning;
}
