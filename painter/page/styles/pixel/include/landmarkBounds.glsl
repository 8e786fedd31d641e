#ifndef LANDMARK_BOUNDS
#define LANDMARK_BOUNDS

// The center of the leading landmark's plan (xz), its top (y) and its radius (w), in scene units.
uniform vec4 uLandmarkBounds;

#endif
