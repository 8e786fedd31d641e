// The silhouettes on the horizon, each in a flat ink that pales through dots towards its foot.

#include "../../../shaders/include/landscape.glsl"
#include "../include/print.glsl"

void main() {
  vec3 depths = getRidgeDepths(vView);
  vec3 coverages = saturate(depths / fwidth(depths) + 0.5);
  vec3 shades = saturate(getRidgeShade(vView) / uPixelSize);
  vec3 lights = getRidgeLights(vView, depths);
  vec3 nearInk = mix(uSkyInks[6], uKeyInk, 0.2 + 0.3 * uDarkness);
  float clarity = 1.0 - 0.7 * uFog - 0.35 * uHaze;
  fragmentColor = vec4(0.0);
  for (int ridge = 0; ridge < 3; ridge++) {
    vec3 ink = mix(uDistanceInk, nearInk, (0.34 + 0.2 * float(ridge) + 0.24 * shades[ridge]) * clarity);
    float snow = max(ridge == 0 ? getCoverage(-getSnowCapDepth(vView)) : 0.0, getCoverage(depths[ridge] - 1.1) * step(0.9, uSnowCover));
    ink = mix(ink, mix(uCloudInk, uCloudShadeInk, shades[ridge]), snow * clarity);
    float footTone = 0.75 - (vView.y - uHorizonHeight) / (20.0 - 7.0 * float(ridge));
    ink = mix(ink, uDistanceInk, 0.5 * getDotCoverage(vView, FINE_PITCH * 1.3, footTone));
    ink = mix(ink, LAMP_INK, 0.75 * lights[ridge] * clarity);
    fragmentColor = mix(fragmentColor, printInk(vView, ink, 1.0), coverages[ridge]);
  }
}
