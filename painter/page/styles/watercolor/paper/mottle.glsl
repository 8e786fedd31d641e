// Writes the two coarse noises of `Paper`, which do not need every pixel.

const mat2 MOTTLE_ROTATION = mat2(0.8, 0.6, -0.6, 0.8);

void main() {
  vec2 point = vView + uSeedOffset;
  fragmentColor = vec4(getFractalNoise(point * 0.36), getFractalNoise(MOTTLE_ROTATION * point * 0.12), 0.0, 1.0);
}
