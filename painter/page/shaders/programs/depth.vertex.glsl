// Projects a mesh along any direction, for a shadow map or a height map.

// Its columns are the projection's right, up and backward axes in the scene.
uniform mat3 uProjectionBasis;

in vec3 position;

void main() {
  gl_Position = toClip(vec4(position * uProjectionBasis, 1.0), DEPTH_MAP_LIMITS);
}
