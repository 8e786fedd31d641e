// Dashed lines of rain below a cloud, which are longer and bolder in heavier rain.
// `vParameters` is the cloud's width and view x, and the slant of the rain.

#include "../include/print.glsl"

const float LINE_PITCH = 2.6;
// In view units per loop. Each dash period divides it.
const float FALL_DISTANCE = 72.0;

void main() {
  float drop = (1.0 - vLocal.y) * vSize.y * 0.5;
  float across = vView.x - vParameters.y - drop * vParameters.z;
  float line = floor(across / LINE_PITCH);
  float dashPeriod = uRainfall < 0.3 ? 3.0 : 12.0;
  float dash = getLineCoverage(drop + line * 7.4 - uPhase * FALL_DISTANCE * ceil(uRainfall * 4.0), dashPeriod, 0.25 + 0.7 * uRainfall);
  float thickness = (0.16 + 0.12 * uRainfall) * smoothRamp(-1.0, 0.0, vLocal.y) * step(abs(line + 0.5) * LINE_PITCH, vParameters.x * 0.48);
  fragmentColor = vec4(mix(uCloudInk, uKeyInk, uRainfall < 0.3 && uDarkness < 0.9 ? 0.55 : 0.0), 1.0) * dash * getLineCoverage(across, LINE_PITCH, thickness);
}
