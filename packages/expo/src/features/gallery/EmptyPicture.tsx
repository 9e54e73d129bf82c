import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../../lib/theme';
import { INK, SHAPE_DRAWINGS } from './ShapePicture';

const SPARK = 'M0-9q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z';

/** A ball of clay waiting on a sculptor's stand, between a cube and a ring. */
export function EmptyPicture({ height }: { height: number }): ReactElement {
  return (
    <Svg aria-hidden width={height * 1.4} height={height} viewBox="0 0 280 200">
      <Circle cx={140} cy={98} r={92} fill={colors.custard} />
      <Ellipse cx={140} cy={186} rx={128} ry={10} fill={colors.well} />
      <G {...INK} strokeWidth={2.5}>
        <Path d="M130 150h20v22l18 8v6h-56v-6l18-8z" fill={colors.heather} />
        <Path d="M84 136v8c0 7 25 12 56 12s56-5 56-12v-8z" fill={colors.heather} />
        <Ellipse cx={140} cy={136} rx={56} ry={11} fill={colors.surface} />
        <G transform="translate(75 23) scale(1.3)" strokeWidth={2} fill={colors.accent}>
          {SHAPE_DRAWINGS.sphere}
          <Ellipse cx={39} cy={51} rx={2} ry={3} fill={colors.outline} />
          <Ellipse cx={61} cy={51} rx={2} ry={3} fill={colors.outline} />
          <Path d="M44 60q6 6 12 0" fill="none" />
          <Ellipse cx={30} cy={60} rx={5} ry={3} fill={colors.blush} stroke="none" />
          <Ellipse cx={70} cy={60} rx={5} ry={3} fill={colors.blush} stroke="none" />
        </G>
        <G transform="translate(12 124) scale(.72)" strokeWidth={3.5} fill={colors.seafoam}>
          {SHAPE_DRAWINGS.cube}
        </G>
        <G transform="translate(194 128) scale(.76)" strokeWidth={3.3} fill={colors.blush}>
          {SHAPE_DRAWINGS.torus}
        </G>
        <G transform="translate(196 74) rotate(42)">
          <Path d="M-5-30-3-72a3 3 0 0 1 6 0l2 42z" fill={colors.bluebell} />
          <Path d="M-5-30H5v9H-5z" fill={colors.surface} />
          <Path d="M-5-21C-12-12-4-6 0 2 4-6 12-12 5-21z" fill={colors.blush} />
        </G>
        <Path d={SPARK} transform="translate(52 58)" strokeWidth={2} fill={colors.surface} />
        <Path d={SPARK} transform="translate(76 30) scale(.6)" strokeWidth={3.3} fill={colors.accent} />
        <Path d={SPARK} transform="translate(238 96) scale(.75)" strokeWidth={2.7} fill={colors.surface} />
      </G>
    </Svg>
  );
}
