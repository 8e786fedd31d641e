// Conversions that every shader has. In view space x points right, y up and z towards the camera, in scene units.

// View depths from -DEPTH_RANGE to DEPTH_RANGE fit in a depth buffer.
const float DEPTH_RANGE = 400.0;

// Its columns are the camera's right, up and backward axes in the scene.
uniform mat3 uViewToScene;
// An area is a centre (xy) and a size (zw) in view units.
uniform vec4 uFrameArea;
uniform vec4 uTownArea;
uniform vec4 uTargetArea;
// The width of one pixel of the target layer, in view units.
uniform float uPixelSize;

vec3 toView(vec3 sceneVector) {
  return sceneVector * uViewToScene;
}

vec3 toScene(vec3 viewVector) {
  return uViewToScene * viewVector;
}

vec3 getCameraDirection() {
  return uViewToScene[2];
}

vec2 toAreaUv(vec2 view, vec4 area) {
  return (view - area.xy) * (vec2(1.0, -1.0) / area.zw) + 0.5;
}

vec2 toFrameUv(vec2 view) {
  return toAreaUv(view, uFrameArea);
}

vec2 toTownUv(vec2 view) {
  return toAreaUv(view, uTownArea);
}

vec4 toClip(vec3 view) {
  return vec4(toAreaUv(view.xy, uTargetArea) * 2.0 - 1.0, -view.z / DEPTH_RANGE, 1.0);
}

float toViewDepth(float bufferDepth) {
  return (1.0 - 2.0 * bufferDepth) * DEPTH_RANGE;
}

// The point of the horizontal plane at `height` that appears at `view`.
vec3 projectOntoPlane(vec2 view, float height) {
  vec3 origin = toScene(vec3(view, 0.0));
  return origin + getCameraDirection() * (height - origin.y) / getCameraDirection().y;
}
