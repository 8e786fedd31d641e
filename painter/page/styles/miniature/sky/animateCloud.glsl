// Draws a finished cloud into a frame. It billows, leans with the wind and glows with lightning.

const vec3 FLASH_COLOR = vec3(0.42, 0.42, 0.26);

uniform sampler2D uSource;
uniform float uFlash;

void main() {
  vec2 billow = sin(vLocal.yx * vec2(5.0, 9.0) + uPhase * TAU * vec2(1.0, -1.0) * uWindSign) * vec2(0.006, 0.012);
  vec2 point = vLocal + billow - vec2((vLocal.y + 0.4) * uWind * uWindSign * 0.16, 0.0);
  vec4 cloud = sampleLayer(uSource, point * vec2(0.5, -0.5) + 0.5);
  cloud.rgb *= 1.0 + FLASH_COLOR * uFlash * 1.8 * getGaussian((vLocal - vec2(0.0, -0.6)) * vec2(2.2, 1.5));
  fragmentColor = cloud * vColor.a;
}
