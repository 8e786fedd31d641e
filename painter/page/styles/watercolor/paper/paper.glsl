// Writes the noises of `Paper`: a cold-pressed sheet, lit from the upper left.

const mat2 GRAIN_ROTATION = mat2(0.8, 0.6, -0.6, 0.8);

uniform sampler2D uMottle;

void main() {
  vec2 point = vView + uSeedOffset;
  vec2 grainPoint = GRAIN_ROTATION * point * 1.9;
  float grain = getNoise(grainPoint);
  float fiber = getNoise(point * 4.3);
  float relief = 0.5 + 0.6 * (getNoise(grainPoint + vec2(0.45, -0.1)) - grain) + 0.2 * (fiber - 0.5);
  fragmentColor = vec4(0.58 * grain + 0.42 * fiber, relief, sampleLayer(uMottle, toFrameUv(vView)).rg);
}
