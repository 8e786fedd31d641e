// A row of billows across the frame. Their crests are lit, and the highest touches the upper edge of the sprite.
// `vParameters` is its ink level, the width of a billow, its sideways shift, and the rise of its crest line per view unit.
// `vColor` is the ink of the lit crests, and their strength.

#include "../include/print.glsl"

// Billows are this much wider than high, because round ones look like bubbles.
const float STRETCH = 1.3;
const float HALF_FRAME_WIDTH = 69.0;

// The distance to a row of lobes that hangs `drop` below the origin (x), and to the same lobes moved away from the light (y).
vec2 getLobeDistances(vec2 point, float spacing, float drop) {
  vec2 toLight = vec2(0.2 * sign(toView(uSunDirection).x), 0.24);
  vec2 distances = vec2(spacing);
  // No lobe reaches as far as `spacing` from its center, so the nearest two suffice.
  for (int neighbor = 0; neighbor <= 1; neighbor++) {
    float cell = floor(point.x / spacing - 0.5) + float(neighbor);
    float radius = spacing * (0.46 + 0.36 * fract(cell * 0.618));
    vec2 offset = point - vec2((cell + 0.5) * spacing, -radius - drop - spacing * 0.42 * fract(cell * 0.414));
    distances = min(distances, vec2(length(offset), length(offset + toLight * radius)) - radius);
  }
  return distances;
}

void main() {
  float billowWidth = vParameters.y;
  float crestDrop = abs(vParameters.w) * HALF_FRAME_WIDTH - vParameters.w * vView.x;
  vec2 point = vec2((vView.x + vParameters.z) / STRETCH, (vLocal.y - 1.0) * vSize.y * 0.5 + crestDrop + 0.3);
  vec2 cloud = min(getLobeDistances(point, billowWidth, 0.0), getLobeDistances(point, billowWidth * 0.41, billowWidth * 0.17));
  cloud = min(cloud, point.y + 0.55 * billowWidth);

  vec2 screenPoint = vec2(vView.x + vParameters.z, vView.y);
  // The light fades towards the top of the frame, where the app shows text.
  float contrast = smoothRamp(140.0, 95.0, vView.y);
  float base = getDotCoverage(screenPoint, COARSE_PITCH, -point.y / billowWidth * 2.0 - 1.2);
  float light = max(getCoverage(-cloud.y), 0.3 * getDotCoverage(screenPoint, COARSE_PITCH, 1.3 + (point.y + 0.4 * cloud.x) * 2.2 / billowWidth));
  vec3 ink = mix(getSkyInk(vParameters.x + 0.45 * base * contrast), vColor.rgb, light * vColor.a * (0.15 + 0.85 * contrast));
  fragmentColor = printInk(vView, ink, getCoverage(cloud.x));
}
