// A light far behind the glass, which the lens opens into a disc.

void main() {
  fragmentColor = vec4(vColor.rgb, 0.4) * smoothRamp(1.0, 0.8, length(vLocal)) * vColor.a;
}
