// A wisp of fog or smoke, which thins where it meets the town. `vParameters` is a noise offset and its depth in scene units.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/ground.glsl"

void main() {
  vec2 point = vLocal * vec2(1.9, 1.3) + vParameters.x;
  float noise = getNoise(point) * 0.68 + getNoise(point * 2.6) * 0.32;
  float density = smoothRamp(0.0, 0.9, saturate(1.0 - dot(vLocal, vLocal)) * (0.15 + noise * 1.15));
  float surfaceDepth = readDepth(toTexel(vView));
  if (!isPerspective()) surfaceDepth = max(surfaceDepth, projectPoint(projectOntoPlane(vView, uFloorLevel)).z);
  float clearance = smoothRamp(-0.3, 1.0, (vDepth - surfaceDepth) / vParameters.y);
  fragmentColor = vec4(vColor.rgb * (0.95 + 0.09 * vLocal.y), 1.0) * density * clearance * vColor.a;
}
