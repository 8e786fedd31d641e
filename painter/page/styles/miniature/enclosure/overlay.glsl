// What lies over every frame: the room and the pedestal, which hide the weather outside the glass, and the glass's reflections.

#include "../../../shaders/include/gBuffer.glsl"
#include "glass.glsl"

const vec3 RIM_COLOR = vec3(0.7, 0.8, 1.0);
// How much of the room shows through the thick glass near the outline.
const float EDGE_TRANSPARENCY = 0.62;

uniform sampler2D uRoom;
uniform sampler2D uTown;

vec4 blendOver(vec4 front, vec4 back) {
  return front + back * (1.0 - front.a);
}

vec4 getGlassReflection(vec2 point, float radius) {
  vec3 normal = vec3(point, sqrt(1.0 - radius * radius));
  float fresnel = 0.035 + 0.7 * pow(1.0 - normal.z, 4.0);
  // Reflections fade towards the town, so that they do not hide it.
  float height = mix(0.1, 1.0, smoothRamp(uGlass.y - 55.0, uGlass.y + 10.0, vView.y));
  vec3 light = getRoomRadiance(reflect(vec3(0.0, 0.0, -1.0), normal)) * fresnel * 1.2 * height;
  light += RIM_COLOR * getGaussian(vec2(radius - 0.996, 0.0) / 0.007) * (0.2 + 0.35 * abs(dot(point, vec2(-0.7, 0.7))));
  float opacity = 1.0 - exp(-1.25 * getMaxChannel(light));
  vec4 innerShadow = vec4(0.0, 0.0, 0.0, 0.26 * getGaussian(vec2(radius - 0.972, 0.0) / 0.012));
  return blendOver(vec4(sqrt(light / getMaxChannel(light)), 1.0) * opacity, innerShadow);
}

void main() {
  vec2 point = toGlassPoint(vView);
  float radius = min(length(point), 1.0);
  vec4 town = sampleLayer(uTown, toTownUv(vView));
  vec4 room = sampleLayer(uRoom, toFrameUv(vView));

  Surface surface = readSurface(toTexel(vView));
  bool isEmpty = surface.material == MATERIAL_NONE;
  bool isBelowGround = vView.y < projectPoint(vec3(0.0)).y;
  bool isOutside = isEmpty ? isBelowGround : surface.kind == KIND_SKY && surface.position.y < 2.0 && surface.position.z > -8.0;
  float glassCoverage = isOutside ? 0.0 : saturate((1.006 - length(point)) * uGlass.z / uPixelSize);

  vec4 inside = blendOver(getGlassReflection(point, radius), room * (1.0 - town.a) * EDGE_TRANSPARENCY * pow(radius, 7.0));
  fragmentColor = mix(blendOver(town, room), inside, glassCoverage);
}
