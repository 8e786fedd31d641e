// Packs the nearest surface into twelve bytes. include/gBuffer.glsl unpacks it, and derives the position from depth.

layout(location = 1) out vec4 normalAndEmission;
layout(location = 2) out vec4 floodlightAndObject;

void main() {
  Surface surface = getMeshSurface();
  fragmentColor = vec4(surface.color, float(surface.material + surface.kind * MATERIAL_LIMIT) / 255.0);
  // With 127 as zero, the axes are stored exactly.
  normalAndEmission = vec4((surface.normal + 1.0) * (127.0 / 255.0), surface.emission);
  floodlightAndObject = vec4(surface.floodlight, float(surface.objectId) / 255.0);
}
