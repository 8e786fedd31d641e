// Writes the fields of `Flow`. The painting's edge never crosses the top of the frame, where the app shows text.

// In view units.
const float HALF_WIDTH = 66.0;
const float PERSPECTIVE_HALF_WIDTH = 72.0;
const float GROUND_CENTER = 8.0;
const float GROUND_RADIUS = 38.5;
const float DOME_CENTER = 44.0;
const float DOME_RADIUS = 58.0;
const float TAPE_WIDTH = 4.2;
// Deeper gaps between strokes look like tears.
const float MAX_RAGGEDNESS = 14.0;
// The sheet stays blank below this, for the town's name.
const float MARGIN_TOP = -35.0;
// Makes the distance from the tape so steep that the paper's roughness hardly moves the edge.
const float TAPE_SHARPNESS = 9.0;

// `Vignette` describes these.
uniform float uStrokeSlant;
uniform float uRaggedness;
uniform float uIsOval;
uniform float uIsTaped;

float getVignetteDepth(vec2 point) {
  // A perspective view has houses up to its edges, so its painting is wider and squarer.
  float squareness = isPerspective() ? 4.0 : 3.3;
  float halfWidth = (isPerspective() ? PERSPECTIVE_HALF_WIDTH : HALF_WIDTH) + 30.0 * max(smoothRamp(-12.0, 22.0, vView.y) * (1.0 - uIsOval), uIsTaped);
  float height = max((GROUND_CENTER - vView.y) / GROUND_RADIUS, uIsOval * (vView.y - DOME_CENTER) / DOME_RADIUS);
  vec2 powers = pow(vec2(abs(vView.x) / halfWidth, max(height, 0.0)), vec2(squareness));
  float brushStrokes = getFractalNoise(getRotation(uStrokeSlant) * point * vec2(0.022, 0.17)) - 0.5;
  float depth = (1.0 - pow(powers.x + powers.y, 1.0 / squareness)) * 42.0 + brushStrokes * min(uRaggedness * 0.7, MAX_RAGGEDNESS);
  float marginHeight = vView.y + 0.0016 * vView.x * vView.x + 7.0 * (getNoise(point * 0.08) - 0.6);
  return depth - 16.0 * smoothRamp(MARGIN_TOP + 6.0, MARGIN_TOP - 4.0, marginHeight);
}

void main() {
  vec2 point = vView + uSeedOffset * 7.0;
  vec2 warped = point + (vec2(getFractalNoise(point * 0.04), getFractalNoise(point * 0.04 + 17.0)) - 0.5) * 26.0;
  vec3 noises = vec3(getFractalNoise(warped * vec2(0.026, 0.05)), getFractalNoise(warped * 0.024 + 40.0), getFractalNoise(warped * 0.033 + 21.0));
  vec2 tapeDepths = (uFrameArea.zw * 0.5 - abs(vView - uFrameArea.xy) - TAPE_WIDTH) * TAPE_SHARPNESS;
  float depth = getVignetteDepth(point);
  fragmentColor = vec4(noises - 0.5, uIsTaped > 0.0 ? min(depth, min(tapeDepths.x, tapeDepths.y)) : depth);
}
