// Conversions that every shader has. In view space x points right, y up and z towards the camera, in view units.
// A plane in the scene is a plane in view space with either kind of camera. models/scene/viewProjection.ts has the same conversions.

// The nearest and farthest depths of a shadow map or height map, in scene units.
const vec2 DEPTH_MAP_LIMITS = vec2(2000.0, -2000.0);

// Its columns are the camera's right, up and backward axes in the scene.
uniform mat3 uViewToScene;
// The projective transform from scene to view space, and its inverse.
uniform mat4 uProjection;
uniform mat4 uInverseProjection;
// The camera as a homogeneous point: its position with w = 1, or the direction towards it with w = 0.
uniform vec4 uCamera;
// The view depths of the near and far planes.
uniform vec2 uDepthLimits;
// An area is a center (xy) and a size (zw) in view units.
uniform vec4 uFrameArea;
uniform vec4 uTownArea;
uniform vec4 uTargetArea;
// The width of one pixel of the target layer, in view units.
uniform float uPixelSize;

bool isPerspective() {
  return uCamera.w > 0.0;
}

// Rotates a direction. Positions need `projectPoint`.
vec3 toView(vec3 sceneVector) {
  return sceneVector * uViewToScene;
}

// Rotates a direction. Positions need `unprojectPoint`.
vec3 toScene(vec3 viewVector) {
  return uViewToScene * viewVector;
}

vec3 projectPoint(vec3 position) {
  vec4 view = uProjection * vec4(position, 1.0);
  return view.xyz / view.w;
}

vec3 unprojectPoint(vec3 view) {
  vec4 position = uInverseProjection * vec4(view, 1.0);
  return position.xyz * (1.0 / position.w);
}

// View units per scene unit at `position`.
float getViewScale(vec3 position) {
  return 1.0 / (uProjection * vec4(position, 1.0)).w;
}

// View depth per scene unit along the camera's axis, at `viewDepth`.
float getDepthScale(float viewDepth) {
  float scale = uInverseProjection[2].w * viewDepth + uInverseProjection[3].w;
  return scale * scale * (1.0 / uInverseProjection[3].w);
}

// The camera's backward axis.
vec3 getCameraDirection() {
  return uViewToScene[2];
}

// The unit vector from `position` towards the camera.
vec3 getCameraDirection(vec3 position) {
  return normalize(uCamera.xyz - position * uCamera.w);
}

// The distance of `position` from a perspective camera along its lens axis, in scene units.
float getCameraDistance(vec3 position) {
  return dot(uCamera.xyz - position, getCameraDirection());
}

// The unit vector along which the camera sees `view`.
vec3 getViewRay(vec2 view) {
  return -getCameraDirection(unprojectPoint(vec3(view, 0.0)));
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

// Converts a homogeneous view position to the target layer's clip space.
vec4 toClip(vec4 view, vec2 depthLimits) {
  vec2 position = (view.xy - uTargetArea.xy * view.w) * (vec2(2.0, -2.0) / uTargetArea.zw);
  float depth = (view.z - depthLimits.x * view.w) / (depthLimits.y - depthLimits.x);
  return vec4(position, 2.0 * depth - view.w, view.w);
}

float toViewDepth(float bufferDepth) {
  return uDepthLimits.y + (1.0 - bufferDepth) * (uDepthLimits.x - uDepthLimits.y);
}

float toBufferDepth(float viewDepth) {
  return (viewDepth - uDepthLimits.x) / (uDepthLimits.y - uDepthLimits.x);
}

// Reads a shadow map or a height map, in scene units along its direction.
float readDepthMap(sampler2D depthMap, vec2 uv) {
  return mix(DEPTH_MAP_LIMITS.x, DEPTH_MAP_LIMITS.y, sampleLayer(depthMap, uv).r);
}

// The point of the horizontal plane at `height` that appears at `view`.
vec3 projectOntoPlane(vec2 view, float height) {
  vec3 origin = unprojectPoint(vec3(view, 0.0));
  vec3 toCamera = uCamera.xyz - origin * uCamera.w;
  return origin + toCamera * ((height - origin.y) / toCamera.y);
}
