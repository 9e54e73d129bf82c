import type { Mode } from '../../store/workspace';

export interface Example {
  readonly name: string;
  readonly teaches: string;
  /** Where that shows best. */
  readonly mode: Mode;
  /** A bundled project file, made by tools/examples. Its own thumbnail is the example's picture. */
  readonly file: number;
}

export const EXAMPLES: readonly Example[] = [
  {
    name: 'Robot',
    teaches: 'Simple cages, shaped by live Mirror, Subdivision Surface and Array modifiers.',
    mode: 'object',
    file: require('../../../../../assets/examples/robot.sculpt'),
  },
  {
    name: 'Spacecraft',
    teaches: 'Two Mirrors make four fins from one. Edit it, and they all follow.',
    mode: 'object',
    file: require('../../../../../assets/examples/spacecraft.sculpt'),
  },
  {
    name: 'Painted creature',
    teaches: 'A sculpted sphere, painted in layers with a mask and blend modes.',
    mode: 'paint',
    file: require('../../../../../assets/examples/painted-creature.sculpt'),
  },
  {
    name: 'Speaker',
    teaches: 'A cube turned into a cabinet with Bevel, Inset and Extrude.',
    mode: 'object',
    file: require('../../../../../assets/examples/speaker.sculpt'),
  },
  {
    name: 'Animated scene',
    teaches: 'Keys, eased curves and a camera, in a loop. Press Play.',
    mode: 'animate',
    file: require('../../../../../assets/examples/animated-scene.sculpt'),
  },
];
