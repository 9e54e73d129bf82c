export interface Shortcut {
  /** Chords as `chordOf` names them. Help shows the first. */
  keys: readonly string[];
  description: string;
}

export const SHORTCUTS = {
  undo: { keys: ['Mod+Z'], description: 'Undo' },
  redo: { keys: ['Mod+Shift+Z', 'Mod+Y'], description: 'Redo' },
  save: { keys: ['Mod+S'], description: 'Save now' },
  objectMode: { keys: ['1'], description: 'Object mode' },
  editMode: { keys: ['2'], description: 'Edit mode' },
  sculptMode: { keys: ['3'], description: 'Sculpt mode' },
  paintMode: { keys: ['4'], description: 'Paint mode' },
  animateMode: { keys: ['5'], description: 'Animate mode' },
  frame: { keys: ['F'], description: 'Frame the model' },
  wireframe: { keys: ['W'], description: 'Show or hide the wireframe' },
  brushSmaller: { keys: ['['], description: 'Smaller brush' },
  brushLarger: { keys: [']'], description: 'Larger brush' },
  symmetry: { keys: ['X'], description: 'Symmetry in X' },
  eyedropper: { keys: ['I'], description: 'Eyedropper' },
  layers: { keys: ['L'], description: 'Paint layers' },
  selectAll: { keys: ['Mod+A', 'A'], description: 'Select all' },
  extrude: { keys: ['E'], description: 'Extrude' },
  move: { keys: ['G'], description: 'Move handles' },
  rotate: { keys: ['R'], description: 'Rotate handles' },
  scale: { keys: ['S'], description: 'Scale handles' },
  duplicate: { keys: ['Mod+D'], description: 'Duplicate the object' },
  delete: { keys: ['Delete', 'Backspace'], description: 'Delete the selection' },
  playPause: { keys: ['Space'], description: 'Play or pause' },
  previousFrame: { keys: ['ArrowLeft'], description: 'Previous frame' },
  nextFrame: { keys: ['ArrowRight'], description: 'Next frame' },
  close: { keys: ['Escape'], description: 'Close a sheet or dialog' },
} as const satisfies Record<string, Shortcut>;

export type ShortcutId = keyof typeof SHORTCUTS;
