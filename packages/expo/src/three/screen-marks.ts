import type { Vec2 } from '@sculpt/core/math/vector';
import { colord } from 'colord';
import { BufferAttribute, BufferGeometry, DoubleSide, Mesh, Vector2 } from 'three';

import type { Size } from './camera';
import { GLAZE, shaderMaterial } from './shading';

/** A rounded bar, in screen points. Its ends reach `radius` past `from` and `to`. */
export interface Mark {
  readonly from: Vec2;
  readonly to: Vec2;
  readonly radius: number;
  readonly shape?: keyof typeof SHAPES;
  readonly color: string;
  /** Grows it evenly, for an outline. */
  readonly padding?: number;
}

/** How round the corners are, and how much of its width the far end loses. */
const SHAPES = { round: [1, 0], square: [0.3, 0], pointed: [0.1, 1] } as const;
const MOST_MARKS = 400;
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

const VERTEX_SHADER = /* glsl */ `
uniform vec2 screen;
in vec2 local;
in vec4 form;
in vec3 ink;
out vec3 place;
out vec4 shape;
out vec3 color;
void main() {
  place = vec3(local, position.z);
  shape = form;
  color = ink;
  gl_Position = vec4((position.xy / screen * 2.0 - 1.0) * vec2(1.0, -1.0), 0.0, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
in vec3 place;
in vec4 shape;
in vec3 color;
void main() {
  float width = shape.y * (1.0 - shape.w * clamp(place.x / shape.x * 0.5 + 0.5, 0.0, 1.0));
  vec2 past = abs(place.xy) - vec2(shape.x, width) + shape.z;
  float gap = length(max(past, 0.0)) + min(max(past.x, past.y), 0.0) - shape.z - place.z;
  pixel = vec4(color, clamp(0.5 - gap / length(dFdx(place.xy)), 0.0, 1.0));
}
`;

const channels = new Map<string, number[]>();

function channelsOf(color: string): number[] {
  if (!channels.has(color)) {
    const { r, g, b } = colord(color).toRgb();
    channels.set(color, [r / 255, g / 255, b / 255]);
  }
  return channels.get(color) as number[];
}

/** Flat shapes over the picture, with smooth edges. They are triangles, as phones draw no line wider than a pixel. */
export class ScreenMarks {
  private readonly screen = new Vector2(1, 1);
  private readonly attributes = {
    position: attribute(3),
    local: attribute(2),
    form: attribute(4),
    ink: attribute(3),
  };
  readonly mesh = new Mesh(
    new BufferGeometry(),
    shaderMaterial(VERTEX_SHADER, FRAGMENT_SHADER, {
      ...GLAZE,
      transparent: true,
      forceSinglePass: true,
      depthTest: false,
      side: DoubleSide,
      uniforms: { screen: { value: this.screen } },
    }),
  );

  constructor() {
    const { mesh } = this;
    for (const [name, values] of Object.entries(this.attributes)) mesh.geometry.setAttribute(name, values);
    const quad = [0, 1, 2, 0, 2, 3];
    mesh.geometry.setIndex(
      Array.from({ length: MOST_MARKS * 6 }, (_, i) => Math.floor(i / 6) * 4 + quad[i % 6]),
    );
    mesh.frustumCulled = mesh.visible = false;
    mesh.renderOrder = Infinity;
  }

  /** Later marks cover earlier ones. */
  show(marks: readonly Mark[], { width, height }: Size): void {
    this.mesh.visible = marks.length > 0;
    if (marks.length === 0) return;
    this.screen.set(width, height);
    marks.forEach((mark, index) => this.write(mark, index * 4));
    this.mesh.geometry.setDrawRange(0, marks.length * 6);
    for (const values of Object.values(this.attributes)) values.needsUpdate = true;
  }

  private write({ from, to, radius, shape = 'round', color, padding = 0 }: Mark, first: number): void {
    const { position, local, form, ink } = this.attributes;
    const [runX, runY] = [to[0] - from[0], to[1] - from[1]];
    const angle = Math.atan2(runY, runX);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const halfLength = Math.hypot(runX, runY) / 2 + radius;
    const [roundness, taper] = SHAPES[shape];
    const [red, green, blue] = channelsOf(color);
    const [middleX, middleY] = [from[0] + runX / 2, from[1] + runY / 2];
    CORNERS.forEach((corner, i) => {
      const x = corner[0] * (halfLength + padding + 1);
      const y = corner[1] * (radius + padding + 1);
      position.setXYZ(first + i, middleX + x * cos - y * sin, middleY + x * sin + y * cos, padding);
      local.setXY(first + i, x, y);
      form.setXYZW(first + i, halfLength, radius, radius * roundness, taper);
      ink.setXYZ(first + i, red, green, blue);
    });
  }
}

function attribute(size: number): BufferAttribute {
  return new BufferAttribute(new Float32Array(MOST_MARKS * 4 * size), size);
}
