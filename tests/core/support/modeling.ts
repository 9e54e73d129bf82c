import { prepareTool } from '@sculpt/core/editing/mesh-tools';
import { finish } from '@sculpt/core/jobs/job';
import { vectorAt, type Vec3 } from '@sculpt/core/math/vector';
import { vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import {
  convert,
  fromFlags,
  type ElementKind,
  type Selection,
} from '@sculpt/core/modeling/selection/selection';
import type { ToolSettings } from '@sculpt/core/modeling/tools/plan';
import type { ToolId } from '@sculpt/core/modeling/tools/tools';
import { updateMeshObject } from '@sculpt/core/project/access';
import { projectWith } from './projects';

/** The elements whose vertices all pass the test. */
export function selectWhere(mesh: Mesh, kind: ElementKind, test: (point: Vec3) => boolean) {
  const passes = (_: unknown, vertex: number) => Number(test(vectorAt(mesh.positions, vertex)));
  return convert(mesh, fromFlags('vertex', Uint8Array.from({ length: vertexCount(mesh) }, passes)), kind);
}

export function prepare(mesh: Mesh, id: ToolId, selection: Selection, modifiers: Modifier[] = []) {
  const plain = projectWith(mesh);
  const objectId = plain.objects[0].id;
  const project = updateMeshObject(plain, objectId, (object) => ({ ...object, modifiers }));
  return finish(prepareTool(project, objectId, id, selection));
}

export function runTool(
  mesh: Mesh,
  id: ToolId,
  selection: Selection,
  settings: Partial<ToolSettings> = {},
  modifiers: Modifier[] = [],
) {
  const tool = prepare(mesh, id, selection, modifiers);
  return finish(tool.run({ ...tool.defaults, ...settings }));
}
