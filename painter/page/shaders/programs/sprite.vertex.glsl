// Places one corner of a sprite or of a region's rectangle.

in vec2 position;
in vec4 rect;
in vec4 color;
// The cosine and sine of the angle, then the depth.
in vec4 pose;
in vec4 parameters;

out vec2 vView;
out vec2 vLocal;
flat out vec2 vSize;
flat out vec4 vColor;
flat out float vDepth;
flat out vec4 vParameters;

void main() {
  vView = rect.xy + mat2(pose.x, pose.y, -pose.y, pose.x) * (position * rect.zw * 0.5);
  vLocal = position;
  vSize = rect.zw;
  vColor = color;
  vDepth = pose.z;
  vParameters = parameters;
  gl_Position = vec4(toAreaUv(vView, uTargetArea) * 2.0 - 1.0, 0.0, 1.0);
}
