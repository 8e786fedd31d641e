// Clears the color and depth of a region.

void main() {
  fragmentColor = vec4(0.0);
  gl_FragDepth = 1.0;
}
