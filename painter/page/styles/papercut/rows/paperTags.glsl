// What the alpha of a texel of flat paper means. Where there is no paper it is 0.

const float TAG_PLAIN = 0.2;
const float TAG_HOLDS_SNOW = 0.4;
const float TAG_GLOWING = 1.0;
const vec3 SNOW_COLOR = vec3(0.98, 0.99, 1.0);

bool hasTag(vec4 paper, float tag) {
  return abs(paper.a - tag) < 0.1;
}
