// Blends the glow over the town, and leaves the town's coverage as it is.

uniform sampler2D uTown;
uniform sampler2D uGlow;

void main() {
  vec4 town = texelFetch(uTown, ivec2(gl_FragCoord.xy), 0);
  vec4 glow = sampleLayer(uGlow, toTownUv(vView));
  fragmentColor = vec4(town.rgb * (1.0 - glow.a) + glow.rgb * town.a, town.a);
}
