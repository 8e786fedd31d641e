// Watercolor passes work in pigment density, the negative logarithm of a colour, so overlapping washes darken like glazes.
// Under premultiplied blending, a pass adds pigment with its colour and lifts or reserves paper with its alpha.

#ifndef PIGMENT
#define PIGMENT

#include "../../../shaders/include/shapes.glsl"

// The density that a layer stores as 1.
const float DENSITY_RANGE = 2.6;

const vec3 GAMBOGE = vec3(0.0, 0.17, 0.95);
const vec3 BURNT_SIENNA = vec3(0.2, 0.75, 1.25);
const vec3 ROSE = vec3(0.03, 0.55, 0.3);
const vec3 VIOLET = vec3(0.5, 0.52, 0.12);
const vec3 COBALT = vec3(0.8, 0.42, 0.1);
const vec3 VIRIDIAN = vec3(1.1, 0.38, 0.5);
const vec3 INDIGO = vec3(1.3, 1.02, 0.42);

uniform sampler2D uPaper;
uniform sampler2D uFlow;
uniform sampler2D uSubject;
// `Pigments` describes these.
uniform vec3 uSkyPigments[8];
uniform vec3 uAccentPigment;
uniform vec3 uAirPigment;
uniform vec3 uWaterPigments[2];
uniform vec3 uCloudPigment;
uniform vec3 uCloudShadePigment;
uniform vec3 uLightPigment;
uniform vec3 uSunPigment;

// Noises from -0.5 to 0.5, the finest first.
struct Paper {
  float tooth;
  float relief;
  float roughness;
  float mottle;
};

// How water moved over the sheet. The first three are noises from -0.5 to 0.5.
struct Flow {
  float dilution;
  float mixture;
  float backrun;
  // The distance inside the painted part of the sheet, in view units.
  float paintedDepth;
};

// What lies around a point of the picture.
struct Subject {
  // From 0 to 1, like the next three.
  float glow;
  // How near the landmarks are, their mean luminance, and how far they are paler than any wash behind them.
  float proximity;
  float luminance;
  float paleness;
  // Their mean `getGroundDepth`.
  float groundDepth;
};

Paper readPaper(vec2 view) {
  vec4 noises = sampleLayer(uPaper, toFrameUv(view)) - 0.5;
  return Paper(noises.r, noises.g, noises.b, noises.a);
}

Flow readFlow(vec2 view) {
  vec4 values = sampleLayer(uFlow, toFrameUv(view));
  return Flow(values.r, values.g, values.b, values.a);
}

Subject readSubject(vec2 view) {
  vec4 means = sampleLayer(uSubject, toTownUv(view));
  vec2 landmarkMeans = means.ba / max(means.g, 1e-4);
  return Subject(sqrt(saturate(means.r * 1.6)), smoothRamp(0.0, 0.5, sqrt(means.g)), landmarkMeans.x, smoothRamp(0.6, 0.76, landmarkMeans.x), landmarkMeans.y);
}

vec3 toDensity(vec3 color) {
  return -log(clamp(color, 0.07, 1.0));
}

// Removes `fraction` of the neutral part of a density, which is what makes a mixture muddy.
vec3 removeGray(vec3 density, float fraction) {
  return density - min(density.r, min(density.g, density.b)) * fraction;
}

// Turns a nearly neutral density violet, and leaves a colorful one alone.
vec3 tintGray(vec3 density) {
  float gray = min(density.r, min(density.g, density.b));
  return density + vec3(-0.04, 0.0, -0.36) * gray * smoothRamp(0.5, 0.95, gray / (getMaxChannel(density) + 0.02));
}

// Encodes a pass's output: `density` is added after `lift` of the existing pigment is removed.
vec4 blendPigment(vec3 density, float lift) {
  return vec4(density / DENSITY_RANGE, lift);
}

// The strength of a wash at `depth` view units inside it. Pigment gathers at a dry edge, and fades across a wet one.
float getWashStrength(float depth, float edgeWidth) {
  return smoothRamp(0.0, edgeWidth, depth) * (1.0 + 0.7 * saturate(1.3 - edgeWidth) / (1.0 + 3.0 * depth * depth));
}

// The distance inside the painted part of the sheet, whose edge breaks up on the tooth like a dry brush.
float getPaintedDepth(Flow flow, Paper paper) {
  return flow.paintedDepth + paper.roughness * 3.5 + paper.tooth * 1.8;
}

float getPaintedCoverage(vec2 view) {
  return smoothRamp(0.0, 0.22, getPaintedDepth(readFlow(view), readPaper(view)));
}

// The last strokes before the bare paper are mostly water, because a dark wash would end like a tear. Returns the fraction of pigment that they lose.
float getEdgeDilution(vec2 view) {
  return smoothRamp(8.0, -1.0, readFlow(view).paintedDepth + readPaper(view).mottle * 12.0) * (0.5 + 0.2 * uDarkness);
}

// The factor by which a backrun, which pushes pigment into a frilled rim, changes a wash. `depth` is positive inside it.
float getBloomFactor(float depth) {
  return 1.0 - 0.36 * smoothRamp(0.0, 1.2, depth) / (1.0 + 0.08 * abs(depth)) + 0.26 / (1.0 + 2.5 * abs(depth));
}

#endif
