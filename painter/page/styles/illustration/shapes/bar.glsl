// A flat bar with round ends: a raindrop, a snowflake, a segment of a line.

#include "../include/print.glsl"

void main() {
  fragmentColor = vec4(vColor.rgb, 1.0) * vColor.a * getCoverage(getCapsuleDistance(vLocal * vSize * 0.5, vSize) + min(0.5 * uPixelSize, 0.05));
}
