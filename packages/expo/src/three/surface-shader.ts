import type { Look } from './look';

export const LOOK_NUMBERS: Record<Look, number> = { clay: 0, lit: 1, unlit: 2 };

export const SURFACE_VERTEX_SHADER = /* glsl */ `
uniform mat3 normalMatrix;
uniform mat3 uvTransform;
// Taken off first, while that is still exact, from a mesh that lies far from its own origin.
uniform vec3 anchor;
in vec3 normal;
in vec4 paintOffset;
in vec4 paintGain;
in vec4 tint;
in vec2 uv;
in float mask;
out vec3 vPlace;
out vec3 vToEye;
out vec3 vNormal;
out vec3 vOffset;
out vec3 vGain;
out vec4 vTint;
out vec2 vUv;
out float vMask;

// Unlike normalize, it neither underflows on a tiny model nor fails on zero.
vec3 unit(vec3 v) {
  float size = max(abs(v.x), max(abs(v.y), abs(v.z)));
  return size > 0.0 ? normalize(v / size) : v;
}

void main() {
  vec4 place = modelViewMatrix * vec4(position - anchor, 1.0);
  gl_Position = projectionMatrix * place;
  vPlace = place.xyz;
  vToEye = projectionMatrix[2][3] == 0.0 ? vec3(0.0, 0.0, 1.0) : -place.xyz;
  vOffset = paintOffset.rgb;
  vNormal = vGain = vec3(0.0);
  vTint = vec4(1.0);
  vUv = vec2(0.0);
  vMask = 0.0;
#ifdef SMOOTH
  vNormal = unit(normalMatrix * unit(normal));
#endif
#ifdef VARIED
  vGain = paintGain.rgb;
#endif
#ifdef TINTED
  vTint = vec4(toLight(tint.rgb), tint.a);
#endif
#ifdef TEXTURED
  vUv = (uvTransform * vec3(uv, 1.0)).xy;
#endif
#ifdef MASKED
  vMask = mask;
#endif
}
`;

/** The lights travel with the camera, so no side of a model is ever in the dark. */
const LIGHTING = /* glsl */ `
const vec3 KEY = vec3(-0.440, 0.620, 0.650);
const vec3 FILL = vec3(0.850, -0.050, 0.524);
const vec3 RIM = vec3(0.640, 0.560, -0.526);

// Rounding can take it past one, and a phone's GPU draws the power of a negative number black.
float facingOf(vec3 n, vec3 toEye) {
  return clamp(dot(n, toEye), 0.0, 1.0);
}

float wrapped(vec3 n, vec3 light, float wrap) {
  return max((dot(n, light) + wrap) / (1.0 + wrap), 0.0);
}

// A raking key and a broad sheen change quickly with the normal, which is what shows shallow form.
vec3 clay(vec3 n, vec3 toEye) {
  float facing = facingOf(n, toEye);
  vec3 light = mix(vec3(0.115, 0.085, 0.072), vec3(0.135, 0.130, 0.135), n.y * 0.5 + 0.5);
  light += vec3(1.00, 0.98, 0.95) * pow(wrapped(n, KEY, 0.22), 1.75);
  light += vec3(0.130, 0.130, 0.150) * pow(wrapped(n, FILL, 0.1), 2.0);
  light *= 1.0 - 0.42 * (1.0 - facing) * (1.0 - facing);
  float sheen = max(dot(n, normalize(KEY + toEye)), 0.0);
  float rim = pow(1.0 - facing, 3.0) * wrapped(n, RIM, 0.35);
  return vec3(0.760, 0.625, 0.515) * light + 0.1 * pow(sheen, 26.0) + vec3(0.10, 0.10, 0.11) * rim;
}

// A soft box, whose reflection spreads and dims as the surface gets rougher.
float softBox(vec3 ray, vec3 light, float size, float blur) {
  float spread = size + blur;
  return size / spread * exp(-pow((1.001 - dot(ray, light)) / spread, mix(3.0, 1.0, blur / spread)));
}

// White lights, whose sum is about one where the surface faces the viewer, so that paint keeps its colour.
vec3 studio(vec3 n, vec3 toEye, vec3 albedo) {
  float facing = facingOf(n, toEye);
  float diffuse = 0.16 + 0.05 * n.y + 0.64 * pow(wrapped(n, KEY, 0.25), 1.3);
  diffuse += 0.11 * wrapped(n, FILL, 0.2) + 0.23 * facing * facing;

  vec3 ray = reflect(-toEye, n);
  float blur = 2.0 * pow(roughness, 4.0);
  float boxes = 11.0 * softBox(ray, KEY, 0.035, blur) + 2.2 * softBox(ray, FILL, 0.05, blur);
  boxes += 4.0 * softBox(ray, RIM, 0.05, blur);
  float horizon = 0.06 + 1.3 * roughness;
  float room = mix(0.12 + 0.1 * ray.z * ray.z, 0.55 + 0.2 * ray.z, smoothstep(-horizon, horizon, ray.y + 0.2));
  float grazing = pow(1.0 - facing, 4.0) * (1.0 - 0.85 * roughness);

  vec3 paint = albedo * diffuse + (0.035 + 0.3 * grazing) * boxes + 0.6 * grazing * room;
  vec3 metal = mix(albedo, vec3(1.0), 0.7 * grazing) * (room + 1.0 - exp(-boxes));
  return mix(paint, metal, metallic);
}
`;

export const SURFACE_FRAGMENT_SHADER = /* glsl */ `
uniform int look;
uniform bool showsGuides;
uniform bool isSelected;
uniform vec4 baseColor;
uniform float roughness;
uniform float metallic;
uniform float alphaCutoff;
uniform sampler2D image;
in vec3 vPlace;
in vec3 vToEye;
in vec3 vNormal;
in vec3 vOffset;
in vec3 vGain;
in vec4 vTint;
in vec2 vUv;
in float vMask;
${LIGHTING}
void main() {
  vec4 backdrop = baseColor * vTint;
#ifdef TEXTURED
  backdrop *= texture(image, vUv);
#endif
  vec3 faceNormal = cross(normalize(dFdx(vPlace)), normalize(dFdy(vPlace)));
#ifdef CUT_OUT
  if (backdrop.a < alphaCutoff) discard;
#endif
  vec3 color = vOffset;
#ifdef VARIED
  color += vGain * toSrgb(backdrop.rgb);
#endif
  if (look != ${LOOK_NUMBERS.unlit}) {
    vec3 toEye = normalize(vToEye);
    vec3 n = normalize(dot(vNormal, vNormal) < 1e-6 ? faceNormal : vNormal);
    // The slivers of far side that peep out at a silhouette are lit like the near side.
    if (!gl_FrontFacing && dot(n, toEye) < -0.12) n = -n;
    color = toSrgb(look == ${LOOK_NUMBERS.clay} ? clay(n, toEye) : studio(n, toEye, toLight(min(color, 1.0))));
  }
  if (showsGuides) color *= 1.0 - vMask * vec3(0.56, 0.53, 0.46);
  pixel = vec4(color, showsGuides && isSelected ? 0.0 : 1.0);
}
`;

export const WIRE_VERTEX_SHADER = /* glsl */ `
uniform vec3 anchor;
void main() {
  gl_Position = projectionMatrix * (modelViewMatrix * vec4(position - anchor, 1.0));
}
`;

export const WIRE_FRAGMENT_SHADER = /* glsl */ `
void main() {
  pixel = vec4(0.09, 0.086, 0.1, 0.45);
}
`;
