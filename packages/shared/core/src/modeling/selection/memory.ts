import type { MeshGeometry } from '../../mesh/mesh';
import { convert, selectNone, type ElementKind, type Selection } from './selection';

/**
 * Keeps a selection for each topology. Undo and redo bring a topology's own arrays back, and so its selection too.
 * One that was never seen starts with nothing selected.
 */
export class SelectionMemory {
  private readonly selections = new WeakMap<MeshGeometry['corners'], Selection>();

  /** The same object until the selection or the kind changes. */
  recall(mesh: MeshGeometry, kind: ElementKind): Selection {
    const known = this.selections.get(mesh.corners);
    const selection = known ? convert(mesh, known, kind) : selectNone(mesh, kind);
    this.remember(mesh, selection);
    return selection;
  }

  remember(mesh: MeshGeometry, selection: Selection): void {
    this.selections.set(mesh.corners, selection);
  }
}
