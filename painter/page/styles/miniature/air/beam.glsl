// The two opposite beams of a rotating searchlight, which stands at the centre of the sprite.

void main() {
  float along = abs(vLocal.x);
  float across = vLocal.y / (0.035 + 0.42 * along);
  fragmentColor = vec4(vColor.rgb, 0.5) * exp(-across * across - along * 2.4) * smoothRamp(1.0, 0.6, along) * vColor.a;
}
