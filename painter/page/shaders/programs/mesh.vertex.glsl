// Projects a mesh through the scene's camera.

#include "mesh.attributes.glsl"

out vec3 vPosition;
out vec3 vNormal;
out vec4 vColor;
flat out vec3 vFloodlight;
flat out vec3 vTags;

void main() {
  vPosition = position;
  vNormal = normal.xyz;
  vColor = color;
  vFloodlight = floodlight.rgb;
  vTags = tags.xyz;
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
