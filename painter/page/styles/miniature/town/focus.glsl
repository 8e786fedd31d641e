// Writes how far out of focus the town is (r) and its coverage (a). Landmarks and the plinth stay sharp.

#include "../../../shaders/include/gBuffer.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  float groundDepth = dot(surface.position.xz, normalize(getCameraDirection().xz));
  bool isSharp = surface.kind == KIND_LANDMARK || surface.material == MATERIAL_PLINTH;
  float defocus = isSharp ? 0.0 : 0.7 * smoothRamp(42.0, 68.0, groundDepth) + smoothRamp(-26.0, -64.0, groundDepth);
  fragmentColor = surface.material == MATERIAL_NONE ? vec4(0.0) : vec4(defocus, 0.0, 0.0, 1.0);
}
