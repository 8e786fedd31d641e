// Reads the G-buffer, which holds the nearest static surface at each texel of the town's area.

#ifndef G_BUFFER
#define G_BUFFER

uniform sampler2D uColorBuffer;
uniform sampler2D uNormalBuffer;
uniform sampler2D uObjectBuffer;
uniform sampler2D uDepthBuffer;
uniform vec2 uGBufferSize;

ivec2 clampTexel(ivec2 texel) {
  return clamp(texel, ivec2(0), ivec2(uGBufferSize) - 1);
}

ivec2 toTexel(vec2 view) {
  // The offset settles a point on the border of two texels the same way in every pass.
  return clampTexel(ivec2(toTownUv(view) * uGBufferSize + 0.05));
}

int readMaterial(ivec2 texel) {
  return int(texelFetch(uColorBuffer, texel, 0).a * 255.0 + 0.5) & 31;
}

int readKind(ivec2 texel) {
  return int(texelFetch(uColorBuffer, texel, 0).a * 255.0 + 0.5) >> 5;
}

// View units towards the camera. The sky is at the far plane.
float readDepth(ivec2 texel) {
  return toViewDepth(texelFetch(uDepthBuffer, texel, 0).r);
}

vec3 readViewPosition(ivec2 texel) {
  vec2 uv = (vec2(texel) + 0.5) / uGBufferSize;
  return vec3(uTownArea.xy + (uv - 0.5) * uTownArea.zw * vec2(1.0, -1.0), readDepth(texel));
}

vec3 readNormal(ivec2 texel) {
  return texelFetch(uNormalBuffer, texel, 0).xyz * (255.0 / 127.0) - 1.0;
}

// The compiler drops the reads of fields that the caller does not use.
Surface readSurface(ivec2 texel) {
  vec4 colorAndTags = texelFetch(uColorBuffer, texel, 0);
  vec4 floodlightAndObject = texelFetch(uObjectBuffer, texel, 0);
  int tags = int(colorAndTags.a * 255.0 + 0.5);
  Surface surface;
  surface.color = colorAndTags.rgb;
  surface.material = tags & 31;
  surface.kind = tags >> 5;
  surface.objectId = int(floodlightAndObject.a * 255.0 + 0.5);
  surface.position = unprojectPoint(readViewPosition(texel));
  surface.normal = readNormal(texel);
  surface.emission = texelFetch(uNormalBuffer, texel, 0).a;
  surface.floodlight = floodlightAndObject.rgb;
  return surface;
}

// Whether a static surface is in front of a point in the scene.
bool isHidden(vec3 position) {
  vec3 view = projectPoint(position);
  return readDepth(toTexel(view.xy)) > view.z + 0.02;
}

#endif
