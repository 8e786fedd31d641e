// A mover's reflection: its own picture, flipped about the line on which it stands.

uniform sampler2D uMovers;

void main() {
  float baseline = vParameters.x;
  fragmentColor = sampleLayer(uMovers, toTownUv(vec2(vView.x, 2.0 * baseline - vView.y)));
}
