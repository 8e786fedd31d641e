// Sets the landmarks off from the sky. By day the sky deepens around a pale one and pales around a dark one. At night the town's lights tint it rose.

#include "../include/pigment.glsl"
#include "../include/skyHeights.glsl"

void main() {
  Paper paper = readPaper(vView);
  Subject subject = readSubject(vView + vec2(paper.mottle, paper.roughness * 0.5) * 9.0);
  // Blue over the warm horizon would be gray, so the glaze is violet there.
  vec3 glaze = mix(VIOLET * 0.7 + ROSE * 0.25, mix(uCloudShadePigment, uSkyPigments[6], 0.6), smoothRamp(5.0, 40.0, vView.y - getSkyBase()));
  vec4 deepening = blendPigment(glaze, 1.0) * (0.5 - 0.25 * max(uFog, uHaze));
  vec4 day = mix(blendPigment(uSkyPigments[2] * 0.4, 1.0) * (0.35 + 0.25 * uOvercast), deepening, subject.paleness) * subject.proximity;
  vec4 night = blendPigment(ROSE * 0.6 + VIOLET * 0.5, 1.0) * subject.glow * 0.3;
  float topFade = smoothRamp(0.0, 0.08, toTownUv(vView).y);
  fragmentColor = mix(day, night, getNightLevel()) * getPaintedCoverage(vView) * topFade * step(uHorizonHeight - 4.0, vView.y);
}
