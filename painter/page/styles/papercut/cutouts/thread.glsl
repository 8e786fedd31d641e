// A thread that a cutout hangs from. It fades towards its upper end, where the app shows text.

void main() {
  float coverage = saturate((1.0 - abs(vLocal.x)) * vSize.x * 0.5 / uPixelSize);
  fragmentColor = vec4(1.0, 0.98, 0.92, 1.0) * coverage * smoothRamp(1.0, -0.2, vLocal.y) * mix(0.7, 0.35, uDarkness);
}
