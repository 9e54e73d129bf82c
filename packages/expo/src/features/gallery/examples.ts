export interface Example {
  readonly name: string;
  readonly teaches: string;
  /** A bundled project file, made by tools/examples. Its own thumbnail is the example's picture. */
  readonly file: number;
}

export const EXAMPLES: readonly Example[] = [
  {
    name: 'Apple',
    teaches: 'A sculpted sphere, painted in layers. Hide each one to see what it adds.',
    file: require('../../../../../assets/examples/apple.sculpt'),
  },
];
