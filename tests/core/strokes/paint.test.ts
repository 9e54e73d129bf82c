import type { PaintBrush, PaintSettings } from '@sculpt/core/brush/settings';
import { addLayer, addMask, setLayer } from '@sculpt/core/editing/layer-edits';
import type { Ring } from '@sculpt/core/editing/strokes/aim';
import { beginStroke } from '@sculpt/core/editing/strokes/stroke';
import { sampleColor } from '@sculpt/core/editing/strokes/sample-color';
import { fill } from '@sculpt/core/editing/strokes/whole-surface';
import { IDENTITY_MATRIX } from '@sculpt/core/math/transform';
import {
  add,
  distance,
  dot,
  normalize,
  scale,
  subtract,
  vectorAt,
  type Vec2,
  type Vec3,
} from '@sculpt/core/math/vector';
import { rayThrough, toScreen } from '@sculpt/core/math/view';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { triangulate } from '@sculpt/core/mesh/triangulate';
import { updateObject } from '@sculpt/core/project/access';
import { withMesh } from '@sculpt/core/project/create';
import { createTexture } from '@sculpt/core/project/material';
import { raycast } from '@sculpt/core/spatial/raycast';
import { Visibility } from '@sculpt/core/spatial/visibility';
import { describe, expect, it } from 'vitest';
import { pointsOf } from '../support/mesh-checks';
import { asTriangles, bumpy, joined, messy, moved, sheet, thinSlab } from '../support/meshes-to-brush';
import { editorWith } from '../support/projects';
import { seededRandom } from '../support/random';
import { MIDDLE, painting, samplesAlong, stroke, viewFrom } from '../support/strokes';

const ACROSS: Vec2[] = [
  [150, 200],
  [250, 200],
];

function canvasOf(mesh: Mesh) {
  const scene = editorWith(mesh);
  const { editor, objectId, surface } = scene;
  editor.apply('Add', addLayer({ objectId, layerId: surface().layers[0].id }, 'top'));
  const points = pointsOf(mesh);
  const rgba = (vertex: number) => [...surface().layers[1].colors.subarray(vertex * 4, vertex * 4 + 4)];
  return {
    ...scene,
    top: { objectId, layerId: 'top' },
    paint: (brush: PaintBrush, changes: Partial<PaintSettings> = {}, path = ACROSS, view = viewFrom()) =>
      stroke(editor, painting('top', brush, changes), path, view),
    middle: () => rgba(points.findIndex(([x, y]) => x === 0 && y === 0)),
    all: () => points.map((_, vertex) => rgba(vertex)),
    painted: () => points.filter((_, vertex) => rgba(vertex)[3] > 0),
  };
}

describe('a stroke', () => {
  it('is opaque in the middle, with a soft edge and no dark fringe', () => {
    const { paint, middle, all } = canvasOf(sheet(80));
    paint('brush', { color: [200, 100, 50] });
    expect(middle()).toEqual([200, 100, 50, 255]);
    const edge = all().filter(([, , , alpha]) => alpha > 0 && alpha < 255);
    expect(new Set(edge.map(([, , , alpha]) => alpha)).size).toBeGreaterThan(10);
    expect(new Set(edge.map((color) => `${color.slice(0, 3)}`))).toEqual(new Set(['200,100,50']));
  });

  it('covers no more than its strength, however slow the hand, also where twins overlap', () => {
    const { paint, all } = canvasOf(sheet(40));
    paint('brush', { strength: 0.25, symmetry: [true, true, false] }, [...ACROSS, ...ACROSS, ...ACROSS]);
    expect(Math.max(...all().map(([, , , alpha]) => alpha))).toBe(64);
  });

  it('covers each vertex by the most that any one dab gives it, as the pressure rises and falls', () => {
    const settings = painting('top', 'brush', { radius: 50, pressureSize: true });
    const whole = canvasOf(quadSphere(40));
    const [first, ...rest] = samplesAlong(
      [
        [130, 150],
        [260, 190],
        [200, 270],
      ],
      1,
      [0.5, 1, 0.3],
    );
    const scene = { objectId: whole.objectId, view: viewFrom(), frame: 0 };
    const open = beginStroke(whole.editor, scene, settings, first)!;
    rest.forEach((sample) => open.extend(sample));
    const rings: Ring[] = [];
    for (let hasMore = true; hasMore; rings.push(open.rings[0])) hasMore = open.advance(() => true);
    open.finish();
    const points = pointsOf(quadSphere(40));
    const wrong = whole.all().filter(([, , , alpha], vertex) => {
      const nearest = Math.min(
        ...rings.map(({ center, radius }) => distance(center, points[vertex]) / radius),
      );
      const share = Math.min(1, Math.max(0, 1 - nearest ** 2) ** 2 / 0.42);
      return Math.abs(alpha - 255 * share * (2 - share)) > 1;
    });
    expect(wrong).toEqual([]);
  });

  it('builds up to the full colour from faint strokes, and erases to nothing', () => {
    const { editor, objectId, paint, middle } = canvasOf(sheet(4));
    editor.apply('Fill', fill(objectId, painting('top', 'brush', { color: [255, 9, 0], strength: 0.5 })));
    expect(middle()).toEqual([255, 9, 0, 128]);
    for (let i = 0; i < 160; i++) paint('brush', { color: [0, 10, 255], strength: 0.02 }, [MIDDLE]);
    expect(middle()).toEqual([0, 10, 255, 255]);
    for (let i = 0; i < 160; i++) paint('eraser', { strength: 0.02 }, [MIDDLE]);
    expect(middle()[3]).toBe(0);
  });

  it('blurs an edge without darkening it', () => {
    const { paint, painted, all } = canvasOf(sheet(60));
    paint('brush', { color: [250, 200, 0], radius: 10 });
    const before = painted().length;
    paint('blur');
    expect(painted().length).toBeGreaterThan(before * 1.5);
    expect(all().every(([r, g, , alpha]) => alpha === 0 || (r === 250 && g === 200))).toBe(true);
  });

  it('hides and reveals through a mask, and leaves the colours', () => {
    const { editor, top, paint, painted, surface } = canvasOf(sheet(20));
    editor.apply('Mask', addMask(top));
    const least = () => Math.min(...surface().layers[1].mask!.values);
    paint('brush', { mask: 'hide' });
    expect(least()).toBe(0);
    paint('brush', { mask: 'reveal', radius: 60 });
    expect(least()).toBe(255);
    editor.apply('Fill', fill(top.objectId, painting('top', 'brush', { mask: 'hide' })));
    expect(least()).toBe(0);
    expect(painted()).toEqual([]);
  });

  it('is refused with a reason where it could not show', () => {
    const { editor, top, paint } = canvasOf(sheet(4));
    expect(() => paint('brush', { mask: 'hide' })).toThrow('Layer 1 has no mask.');
    editor.apply('Lock', setLayer(top, { alphaLock: true }));
    expect(() => paint('eraser')).toThrow('The eraser is off under Alpha Lock.');
    editor.apply('Hide', setLayer(top, { visible: false }));
    expect(() => paint('brush')).toThrow('Layer 1 is hidden.');
    expect(editor.hasDraft).toBe(false);
  });
});

it('fills only the painted patch under Alpha Lock', () => {
  const { editor, top, paint, all } = canvasOf(sheet(20));
  paint('brush', { color: [255, 0, 0] });
  const before = all();
  editor.apply('Lock', setLayer(top, { alphaLock: true }));
  editor.apply('Fill', fill(top.objectId, painting('top', 'brush')));
  expect(all()).toEqual(before.map(([, , , alpha]) => [0, 0, alpha > 0 ? 255 : 0, alpha]));
});

describe('visible-surface painting', () => {
  const cover = () => moved(createShape('plane'), ([x, y]) => [x / 2 + 0.5, y, 0.001]);

  it('spares the back of a thin slab, unless it is off', () => {
    const { paint, painted } = canvasOf(thinSlab(32));
    paint('brush');
    expect(painted().length).toBeGreaterThan(20);
    expect(painted().every(([, , z]) => z > 0)).toBe(true);
    paint('brush', { visibleOnly: false });
    expect(painted().some(([, , z]) => z < 0)).toBe(true);
  });

  it('spares a sheet that is seen from behind', () => {
    const { paint, painted } = canvasOf(sheet(20));
    paint('brush', {}, ACROSS, viewFrom([0, 0, -4]));
    expect(painted()).toEqual([]);
  });

  it('spares what another part hides', () => {
    const { paint, painted } = canvasOf(joined(sheet(41), cover()));
    paint('brush');
    expect(painted().length).toBeGreaterThan(20);
    expect(painted().every(([x]) => x < 0)).toBe(true);
  });

  it('spares what another object hides, while that is visible', () => {
    const { editor, paint, painted } = canvasOf(sheet(41));
    editor.apply('Add', (project, newId) => withMesh(project, 'Cover', cover(), newId));
    paint('brush');
    expect(painted().every(([x]) => x < 0)).toBe(true);
    editor.apply('Hide', (project) =>
      updateObject(project, project.objects[1].id, (it) => ({ ...it, visible: false })),
    );
    paint('brush');
    expect(painted().some(([x]) => x > 0)).toBe(true);
  });

  it('paints a twin as the mirrored view sees it', () => {
    const { paint, painted } = canvasOf(quadSphere(16));
    paint('brush', { symmetry: [true, false, false] }, ACROSS, viewFrom([4, 0, 0]));
    expect(painted().filter(([x]) => x < 0).length).toBe(painted().length / 2);
    expect(painted().length).toBeGreaterThan(0);
  });

  const MESHES = {
    hills: () => bumpy(24),
    triangles: () => asTriangles(bumpy(16)),
    messy: () => messy(3),
    'a ball in a drum': () =>
      joined(
        moved(createShape('cylinder'), ([x, y, z]) => [x, y * 0.3, z]),
        moved(bumpy(12), (point) => scale(point, 0.9)),
      ),
  };

  it.each(Object.entries(MESHES))('matches ray casting on %s', (_, make) => {
    const mesh = make();
    triangulate(mesh);
    const random = seededRandom(5);
    const outcomes = { seen: 0, hidden: 0, wrong: 0 };
    for (let pose = 0; pose < 12; pose++) {
      const eye = scale(normalize([random() - 0.5, random() - 0.5, random() - 0.5]), 2.5 + 3 * random());
      const view = viewFrom(eye, { isOrthographic: pose % 3 === 0 });
      const visibility = new Visibility(view, { mesh, toWorld: IDENTITY_MATRIX }, []);
      pointsOf(mesh).forEach((point, vertex) => {
        if (Math.hypot(...point) > 2 || vertex % 3 !== pose % 3) return;
        const { origin, direction } = rayThrough(view, toScreen(view, point));
        const facing = -dot(normalize(vectorAt(normalsOf(mesh), vertex)), direction);
        const depth = dot(subtract(point, origin), direction);
        const gap = depth - (raycast(mesh, { origin, direction })?.distance ?? depth);
        // Its own faces may hide a vertex that is seen edge-on.
        if ((facing > 0 && facing < 0.2) || (gap > 1e-5 && gap < 0.02)) return;
        const isSeen = facing > 0 && gap < 0.02;
        visibility.lookAt(add(point, [0.05, 0.05, 0] as Vec3), 0.1);
        const bits = visibility.seenAmong(vertex >> 5, 1 << vertex);
        outcomes[((bits >> vertex) & 1) !== Number(isSeen) ? 'wrong' : isSeen ? 'seen' : 'hidden'] += Number(
          facing > 0 || ((bits >> vertex) & 1) === 1,
        );
      });
    }
    expect(outcomes.wrong).toBe(0);
    expect(Math.min(outcomes.seen, outcomes.hidden)).toBeGreaterThan(20);
  });
});

it('samples the unlit composite, with the texture at the point itself', () => {
  const rgba = Uint8Array.of(255, 128, 0, 255, 0, 200, 40, 255);
  const { editor, objectId, surface } = editorWith(createShape('plane'), {
    readImage: () => ({ width: 2, height: 1, rgba }),
  });
  editor.apply('Texture', (project) => ({
    ...project,
    images: [{ id: 'image', role: 'texture', mimeType: 'image/png', bytes: rgba, width: 2, height: 1 }],
    materials: [
      { ...project.materials[0], baseColor: [255, 255, 255, 255], texture: createTexture('image') },
    ],
  }));
  const at = (x: number) => sampleColor(editor, { view: viewFrom(), frame: 0 }, [x, 200]);
  expect([at(190), at(210), at(5)]).toEqual([[255, 128, 0], [0, 200, 40], null]);
  editor.apply('Fill', fill(objectId, painting(surface().layers[0].id, 'brush', { strength: 0.5 })));
  expect(at(190)).toEqual([127, 64, 128]);
});
