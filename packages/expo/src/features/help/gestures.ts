import type { GestureDrawing } from './GesturePicture';

interface GestureHelp {
  name: string;
  how: string;
  drawing: GestureDrawing;
}

export const GESTURES: readonly GestureHelp[] = [
  {
    name: 'Sculpt or paint',
    how: 'Drag one finger on the model.',
    drawing: { model: { at: [48, 32], radius: 29 }, lines: 'M29 40q6-15 13-7t13-2', fingers: [[61, 25]] },
  },
  {
    name: 'Orbit',
    how: 'Drag one finger beside the model.',
    drawing: {
      model: { at: [48, 21], radius: 18 },
      lines: 'M72 50Q42 64 12 45m3 10-3-10 10-1',
      fingers: [[79, 45]],
    },
  },
  {
    name: 'Pan',
    how: 'Slide two fingers together.',
    drawing: {
      lines: 'M26 34H8m6-6-6 6 6 6M70 30h18m-6-6 6 6-6 6',
      fingers: [
        [38, 36],
        [58, 28],
      ],
    },
  },
  {
    name: 'Zoom',
    how: 'Pinch or spread two fingers.',
    drawing: {
      lines: 'M30 47 16 58m1-9-1 9 9 1M66 17 80 6m-9-1 9 1-1 9',
      fingers: [
        [39, 40],
        [57, 24],
      ],
    },
  },
  {
    name: 'Twist',
    how: 'Turn two fingers like a dial.',
    drawing: {
      lines: 'M26 20A25 25 0 0 1 57 9m-5-6 5 6-7 4M70 44A25 25 0 0 1 39 55m5 6-5-6 7-4',
      fingers: [
        [24, 33],
        [72, 31],
      ],
    },
  },
  {
    name: 'Undo',
    how: 'Tap with two fingers.',
    drawing: {
      lines: 'M36 22v-8M25 26l-5-6M60 22v-8M71 26l5-6',
      fingers: [
        [36, 38],
        [60, 38],
      ],
    },
  },
  {
    name: 'Redo',
    how: 'Tap with three fingers.',
    drawing: {
      lines: 'M23 27l-2-8M14 33l-6-4M48 18v-8M73 27l2-8M82 33l6-4',
      fingers: [
        [26, 42],
        [48, 34],
        [70, 42],
      ],
    },
  },
  {
    name: 'Stylus',
    how: 'Press harder for more. A resting hand is ignored.',
    drawing: {
      paint: 'M8 50q24 2 44-4a7 7 0 0 1 3 13q-26 2-47-9',
      tool: 'm53 52 2-13L80 6l10 8-25 33Zm2-13 10 8',
    },
  },
];
