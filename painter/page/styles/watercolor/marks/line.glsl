// One segment of a line from a fine brush or a blade. It replaces what is under it, so overlapping ends do not darken.

#include "../include/pigment.glsl"

void main() {
  float coverage = getCoverage(getCapsuleDistance(vLocal * vSize * 0.5, vSize) + (0.2 + 0.6 * readPaper(vView).tooth) * vSize.y * 0.5);
  fragmentColor = blendPigment(vColor.rgb, 1.0) * coverage * vColor.a;
}
