// The vertex attributes of a mesh. `Mesh` describes them.

in vec3 position;
in vec4 normal;
in vec4 color;
in vec4 floodlight;
in vec4 tags;

Surface getVertexSurface() {
  return Surface(color.rgb, int(tags.x), int(tags.y), int(tags.z), position, normalize(normal.xyz), color.a, floodlight.rgb);
}
