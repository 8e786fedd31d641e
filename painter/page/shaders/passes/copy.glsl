// Copies a layer. Linear filtering resolves a layer of twice the resolution exactly.

uniform sampler2D uSource;
uniform vec4 uSourceArea;

void main() {
  fragmentColor = sampleLayer(uSource, toAreaUv(vView, uSourceArea));
}
