// A one-colour bitmap of up to 8 x 8 pixels. Each of `vParameters` holds two rows, from the top; all zero fills the sprite.

void main() {
  ivec2 pixel = min(ivec2((vLocal * vec2(0.5, -0.5) + 0.5) * vSize / uPixelSize), 7);
  int rowPair = int(dot(vParameters, vec4(equal(ivec4(pixel.y / 2), ivec4(0, 1, 2, 3)))));
  bool isSet = vParameters == vec4(0.0) || ((rowPair >> (pixel.x + 8 * (pixel.y % 2))) & 1) == 1;
  fragmentColor = isSet ? vec4(vColor.rgb, 1.0) * vColor.a : vec4(0.0);
}
