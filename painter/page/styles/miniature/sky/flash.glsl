// Lightning brightens the middle of the sky.

const vec3 FLASH_COLOR = vec3(0.04, 0.045, 0.06);

void main() {
  fragmentColor = vec4(FLASH_COLOR * getGaussian(vLocal * vec2(0.9, 2.4)) * vColor.a, 0.0);
}
