// The inputs and output of every mesh shader.

in vec3 vPosition;
in vec3 vNormal;
in vec4 vColor;
flat in vec3 vFloodlight;
flat in vec3 vTags;

layout(location = 0) out vec4 fragmentColor;

Surface getMeshSurface() {
  return Surface(vColor.rgb, int(vTags.x), int(vTags.y), int(vTags.z), vPosition, normalize(vNormal), vColor.a, vFloodlight);
}
