import { type Edit, ProjectEditor } from '@sculpt/core/editing/editor';
import { prepareTool } from '@sculpt/core/editing/mesh-tools';
import { putMirror } from '@sculpt/core/editing/mirror-edits';
import { addModifier } from '@sculpt/core/editing/modifier-edits';
import { addMesh, changeMaterial } from '@sculpt/core/editing/object-edits';
import { finish } from '@sculpt/core/jobs/job';
import type { Rgb } from '@sculpt/core/math/color';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import { type Axis, type Vec3, vectorAt } from '@sculpt/core/math/vector';
import { type Mesh, vertexCount } from '@sculpt/core/mesh/mesh';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import { convert, selectOnly } from '@sculpt/core/modeling/selection/selection';
import type { ToolSettings } from '@sculpt/core/modeling/tools/plan';
import type { ToolId } from '@sculpt/core/modeling/tools/tools';
import { getMeshObject } from '@sculpt/core/project/access';
import { createProject } from '@sculpt/core/project/create';
import type { MeshObject } from '@sculpt/core/project/project';

import { upTo } from './forms';

/** Fixed, like the ids, so that an unchanged example rebuilds to the same bytes. */
export const DATE = '2027-01-01T00:00:00.000Z';

export function newStudio(name: string): ProjectEditor {
  let count = 0;
  const newId = (): string => `id-${++count}`;
  return new ProjectEditor(createProject(newId(), name, DATE), { newId });
}

interface Placing {
  readonly at?: Vec3;
  readonly degrees?: Vec3;
  readonly roughness?: number;
}

/** An object with a material of its own. Each method is an edit that a user could make. */
export class Part {
  readonly id: string;
  readonly editor: ProjectEditor;

  constructor(editor: ProjectEditor, name: string, mesh: Mesh, color: Rgb, placing: Placing = {}) {
    const { at = [0, 0, 0], degrees = [0, 0, 0], roughness = 0.45 } = placing;
    this.editor = editor;
    this.edit(addMesh(name, mesh, { position: at, rotation: rotationOfDegrees(degrees), scale: [1, 1, 1] }));
    this.id = editor.project.objects[editor.project.objects.length - 1].id;
    this.edit(changeMaterial(this.object.surface.materialIds[0], { baseColor: [...color, 255], roughness }));
  }

  get object(): MeshObject {
    return getMeshObject(this.editor.project, this.id);
  }

  edit(edit: Edit): this {
    this.editor.apply('Build', edit);
    return this;
  }

  mirror(axis: Axis = 0): this {
    return this.edit((project, newId) => finish(putMirror(this.id, createMirror(newId(), axis))(project)));
  }

  subsurf(levels = 2): this {
    return this.edit(
      addModifier(this.id, { id: this.editor.newId(), type: 'subsurf', enabled: true, levels }),
    );
  }

  array(count: number, offset: Vec3): this {
    return this.edit(
      addModifier(this.id, { id: this.editor.newId(), type: 'array', enabled: true, count, offset }),
    );
  }

  bevel(amount: number, count = 1): this {
    return this.tool('bevel', { amount, count }, () => true);
  }

  /** Runs an Edit mode tool on whatever lies wholly where `isChosen` says. */
  tool(id: ToolId, settings: ToolSettings, isChosen: (point: Vec3) => boolean): this {
    const { mesh } = this.object.surface;
    const vertices = upTo(vertexCount(mesh)).filter((vertex) => isChosen(vectorAt(mesh.positions, vertex)));
    const selection = convert(mesh, selectOnly(mesh, 'vertex', vertices), id === 'bevel' ? 'edge' : 'face');
    return this.edit(
      (project) => finish(finish(prepareTool(project, this.id, id, selection)).run(settings)).project,
    );
  }
}

type AddPart = (name: string, mesh: Mesh, color: Rgb, placing?: Placing) => Part;

/** The way to add parts to a studio, placed as `shared` says unless they say otherwise. */
export function partsOf(editor: ProjectEditor, shared: Placing = {}): AddPart {
  return (name, mesh, color, placing) => new Part(editor, name, mesh, color, { ...shared, ...placing });
}
