import { notAllowed } from '../../errors/refusal';
import type { Job } from '../../jobs/job';
import { faceCount, type Mesh } from '../../mesh/mesh';
import { facesWith, type Selection } from '../selection/selection';
import { MeshBuilder, type ToolResult } from './builder';

/** Removes every face that holds a selected element, and the vertices that this leaves unused. */
export function* deleteElements(mesh: Mesh, selection: Selection): Job<ToolResult> {
  const { members } = facesWith(mesh, selection, 'some');
  if (members.length === faceCount(mesh))
    throw notAllowed(
      'A mesh needs at least one face.',
      'To remove all of it, delete the object in Object mode.',
    );
  const builder = new MeshBuilder(mesh);
  members.forEach((face) => builder.removeFace(face));
  return yield* builder.build();
}
