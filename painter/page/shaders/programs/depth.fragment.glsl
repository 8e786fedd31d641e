// Only the depth buffer matters, but WebGL requires an output for the colour attachment.

out float unusedColor;

void main() {
  unusedColor = 0.0;
}
