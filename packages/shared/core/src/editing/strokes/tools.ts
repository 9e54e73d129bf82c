import type { Tool, Workpiece } from '../../brush/dab';
import { levelInk } from '../../brush/inks';
import { Painter, type Canvas } from '../../brush/painter';
import { RestSurface } from '../../brush/rest-surface';
import { Sculptor } from '../../brush/sculptor';
import { BRUSH_NAMES, INVERTED_NAMES, type BrushSettings, type PaintSettings } from '../../brush/settings';
import { recompositeSet, type Composite } from '../../layers/composite';
import { IDENTITY_TRANSFORM, matrixOf, multiply } from '../../math/transform';
import { getById, meshObjects } from '../../project/access';
import { evaluatedSurface } from '../../project/evaluate';
import { compositeOf } from '../../project/paint';
import { poseAt } from '../../project/pose';
import type { Project } from '../../project/project';
import { restTreeOf } from '../../spatial/copies';
import { treeOf, type Tree } from '../../spatial/tree';
import { Visibility } from '../../spatial/visibility';
import type { ProjectEditor } from '../editor';
import { arrayAt, VALUES_PER_VERTEX, type VertexTarget } from '../vertex-target';
import type { Aim } from './aim';
import { mediumFor } from './paint-target';

/** What a stroke with some settings will do. */
export interface Plan {
  /** For the undo step. */
  readonly label: string;
  readonly target: VertexTarget;
  /** What the pointer is tried against. */
  readonly tree: Tree;
  createTool(work: Workpiece): Tool;
}

/** It throws a `Refusal` when the stroke is not allowed. */
export function planStroke(editor: ProjectEditor, aim: Aim, frame: number, settings: BrushSettings): Plan {
  if (settings.kind === 'paint') return planPaint(editor, aim, frame, settings);
  const { brush } = settings;
  const { id: objectId, surface } = aim.object;
  const invertedName = settings.invert ? INVERTED_NAMES[brush] : undefined;
  const label = invertedName ?? BRUSH_NAMES[brush];
  if (brush === 'mask') {
    const medium = { ink: levelInk(invertedName ? 0 : 255, 1) };
    const canvas = { values: surface.sculptMask, stride: 1, medium, visibilityFrom: null, picture: null };
    const target = { objectId, array: 'sculptMask' } as const;
    return { label, target, tree: treeOf(surface.mesh), createTool: (work) => new Painter(work, canvas) };
  }
  const tree = restTreeOf(surface.mesh);
  const createTool = (work: Workpiece): Tool =>
    new Sculptor(work, new RestSurface(work, tree, surface.sculptMask), aim.seams, brush, !!invertedName);
  return { label, target: { objectId, array: 'positions' }, tree, createTool };
}

function planPaint(
  { project, readImage }: ProjectEditor,
  aim: Aim,
  frame: number,
  settings: PaintSettings,
): Plan {
  const { id: objectId, surface } = aim.object;
  const { brush, layerId, mask } = settings;
  const medium = mediumFor(getById(surface.layers, layerId), settings);
  const target = { objectId, layerId, array: mask ? 'layerMask' : 'colors' } as const;
  const composite = (): Composite => compositeOf(project, surface, readImage);
  const canvas: Canvas = {
    values: arrayAt(project, target) as Uint8Array,
    stride: VALUES_PER_VERTEX[target.array],
    medium,
    visibilityFrom: settings.visibleOnly ? viewpointsOf(project, aim, frame) : null,
    picture: {
      composite,
      refresh: (changed) => recompositeSet(composite(), surface.layers, changed),
    },
  };
  const label = mask ? 'Paint mask' : brush === 'brush' ? 'Paint' : BRUSH_NAMES[brush];
  return { label, target, tree: treeOf(surface.mesh), createTool: (work) => new Painter(work, canvas) };
}

/** A twin is seen by the camera's mirror image. The object's other copies and every visible object can hide it. */
function viewpointsOf(
  project: Project,
  { object, view, copies }: Aim,
  frame: number,
): Canvas['visibilityFrom'] {
  const own = copies.map(({ toWorld }) => ({ mesh: object.surface.mesh, toWorld }));
  const others = meshObjects(project)
    .filter((other) => other.visible && other !== object)
    .map((other) => ({ mesh: evaluatedSurface(other).mesh, toWorld: matrixOf(poseAt(other, frame)) }));
  const known = new Map<string, Visibility>();
  return (copy, mirror) => {
    const key = `${copy} ${mirror}`;
    let visibility = known.get(key);
    if (!visibility) {
      const { toWorld, toLocal } = copies[copy];
      const reflection = multiply(
        toWorld,
        multiply(matrixOf({ ...IDENTITY_TRANSFORM, scale: mirror }), toLocal),
      );
      const mirrored = { ...view, worldToCamera: multiply(view.worldToCamera, reflection) };
      visibility = new Visibility(mirrored, own[copy], [
        ...own.filter((_, index) => index !== copy),
        ...others,
      ]);
      known.set(key, visibility);
    }
    return visibility;
  };
}
