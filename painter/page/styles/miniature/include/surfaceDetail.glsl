// The texture coordinates and noise of a surface, which its finish and its light share.

#ifndef SURFACE_DETAIL
#define SURFACE_DETAIL

struct SurfaceDetail {
  // The position in the plane of the face, in scene units.
  vec2 point;
  // The width of a pixel on the surface, in scene units.
  float pixelSize;
  // Coarse, fine and elongated noise, each from 0 to 1.
  float patches;
  float grain;
  float streaks;
};

// For a surface that is lit per vertex.
const SurfaceDetail NO_DETAIL = SurfaceDetail(vec2(0.0), 1.0, 0.5, 0.5, 0.5);

// A random value for the unit cell that contains `point`, without a texture read.
float getCellHash(vec2 point) {
  uvec2 cell = uvec2(ivec2(floor(point))) * uvec2(1597334673u, 3812015801u);
  return float(((cell.x ^ cell.y) * 1597334673u) >> 16) / 65535.0;
}

#endif
