// The inputs and output of every pass and sprite shader.

// The position in view units.
in vec2 vView;
// From -1 to 1 across the sprite.
in vec2 vLocal;
flat in vec2 vSize;
flat in vec4 vColor;
flat in float vDepth;
flat in vec4 vParameters;

layout(location = 0) out vec4 fragmentColor;
