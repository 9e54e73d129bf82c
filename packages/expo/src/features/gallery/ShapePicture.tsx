import type { Shape } from '@sculpt/core/mesh/shapes';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../../lib/theme';

export const INK = { stroke: colors.outline, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
const SHADE = { fill: colors.outline, fillOpacity: 0.14, stroke: 'none' };
const GLINT = { fill: 'none', stroke: colors.surface, strokeWidth: 4 };

/** Each fills a box of 100 by 100, and takes its fill and stroke from the group around it. */
export const SHAPE_DRAWINGS: Record<Shape, ReactElement> = {
  cube: (
    <>
      <Path d="M50 10 86 28v44L50 91 14 72V28z" />
      <Path d="M50 47 86 28v44L50 91z" {...SHADE} />
      <Path d="M50 10 86 28 50 47 14 28z" fill={colors.surface} fillOpacity={0.6} />
      <Path d="M50 47v44" />
    </>
  ),
  sphere: (
    <>
      <Circle cx={50} cy={50} r={39} />
      <Path d="M78 23a39 39 0 1 1-55 55 46 46 0 0 0 55-55z" {...SHADE} />
      <Path d="M25 43a26 26 0 0 1 18-18" {...GLINT} />
    </>
  ),
  cylinder: (
    <>
      <Path d="M20 24v52a30 14 0 0 0 60 0V24z" />
      <Path d="M62 37v52a30 14 0 0 0 18-13V24a30 14 0 0 1-18 13z" {...SHADE} />
      <Ellipse cx={50} cy={24} rx={30} ry={14} />
      <Ellipse cx={50} cy={24} rx={30} ry={14} fill={colors.surface} fillOpacity={0.6} />
      <Path d="M30 46v24" {...GLINT} />
    </>
  ),
  plane: (
    <>
      <Path d="M20 24 80 11v65L20 89z" />
      <Path d="M80 11v65L20 89z" {...SHADE} />
      <Path d="m30 50 14-20" {...GLINT} />
    </>
  ),
  torus: (
    <>
      <Path d="M6 51a44 31 0 0 0 88 0 44 31 0 0 0-88 0zm28-1q16-14 32 0-16 9-32 0z" fillRule="evenodd" />
      <Path d="M7 55a44 31 0 0 0 86 0q-12 17-43 17T7 55z" {...SHADE} />
      <Path d="M28 45q22 19 44 0" fill="none" />
      <Path d="M19 40q7-9 19-11" {...GLINT} />
    </>
  ),
};

export function ShapePicture({ shape, size }: { shape: Shape; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G {...INK} strokeWidth={3} fill={colors.accent}>
        {SHAPE_DRAWINGS[shape]}
      </G>
    </Svg>
  );
}
