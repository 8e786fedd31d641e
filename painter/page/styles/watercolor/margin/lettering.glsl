// Paints the town's name with a brush that runs from one pigment into another.

#include "../include/pigment.glsl"

uniform sampler2D uLetters;

void main() {
  Paper paper = readPaper(vView);
  vec2 uv = 0.5 + vLocal * vec2(0.5, -0.5) + vec2(paper.roughness * 0.3, paper.tooth * 0.16) / vSize;
  vec3 pigment = mix(INDIGO * 1.25, VIOLET + ROSE * 0.9 + uAccentPigment, smoothRamp(-0.5, 0.9, vLocal.x * 1.5 + paper.mottle * 3.0));
  fragmentColor = blendPigment(pigment * (1.15 + 1.3 * paper.roughness), 0.0) * sampleLayer(uLetters, uv).a;
}
