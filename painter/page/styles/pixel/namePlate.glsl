// A dark plate with clipped corners, a border that is gold in Pro, and letters with one half tone.

uniform sampler2D uLetters;

void main() {
  vec2 size = round(vSize / uPixelSize);
  vec2 pixel = floor((vLocal * vec2(0.5, -0.5) + 0.5) * size);
  vec2 toEdge = min(pixel, size - 1.0 - pixel);
  float inset = min(min(toEdge.x, toEdge.y), toEdge.x + toEdge.y - 3.0);
  vec3 color = unpackColor(inset == 1.0 ? (uOrnaments > 0.5 ? 0xf8c838 : 0xf6e2bc) : inset < 3.0 ? 0x141834 : 0x222c54);
  float coverage = texelFetch(uLetters, ivec2(pixel), 0).a;
  color = mix(color, unpackColor(0xfff8e0), 0.45 * step(0.25, coverage) + 0.55 * step(0.58, coverage));
  fragmentColor = inset < 0.0 ? vec4(0.0) : vec4(color, 1.0);
}
