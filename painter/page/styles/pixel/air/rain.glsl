// A translucent streak of rain.

#include "../../../shaders/include/rainVisibility.glsl"

void main() {
  fragmentColor = vec4(vColor.rgb, 1.0) * vColor.a * pow(getRainVisibility(vView), 0.4);
}
