// The glare of a beacon.

#include "../include/glare.glsl"

void main() {
  fragmentColor = vec4(vColor.rgb, 0.3) * getGlare(vLocal) * vColor.a;
}
