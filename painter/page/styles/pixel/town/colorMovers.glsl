// Colors the movers of one frame from one texel per pixel, and outlines those that are scenery.

#include "../include/finishSwatch.glsl"

uniform sampler2D uMovers;
uniform sampler2D uMoverDepths;

Swatch readMover(vec2 cellOffset) {
  return readSwatch(uMovers, vView + (cellOffset + 0.25) * uPixelSize);
}

void main() {
  Swatch own = readMover(vec2(0.0));
  Swatch swatch = own;
  for (int side = 1; side < 9; side += 2) {
    Swatch neighbor = readMover(vec2(side % 3 - 1, side / 3 - 1));
    bool isScenery = neighbor.role == ROLE_PLAIN || neighbor.role == ROLE_FOLIAGE;
    if (own.role == ROLE_SKY && isScenery) swatch = Swatch(neighbor.ramp, 1.0, 0.25, 0.0, ROLE_PLAIN);
  }
  Surface surface = readSurface(toTexel(vView));
  float moverDepth = toViewDepth(sampleLayer(uMoverDepths, toTownUv(vView + 0.25 * uPixelSize)).r);
  if (own.role != ROLE_SKY) surface.position = unprojectPoint(vec3(vView, moverDepth));
  surface.kind = KIND_PROP;
  surface.material = MATERIAL_GLOSS;
  fragmentColor = swatch.role == ROLE_SKY ? vec4(0.0) : vec4(finishSwatch(swatch, surface, vView), 1.0);
}
