import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../lib/theme';

type Point = readonly [x: number, y: number];

/** A gesture, drawn on a grid of 96 by 64. */
export interface GestureDrawing {
  model?: { at: Point; radius: number };
  /** Path data for a band of paint, for fine lines such as arrows, and for a solid tool. */
  paint?: string;
  lines?: string;
  tool?: string;
  fingers?: readonly Point[];
}

export function GesturePicture({ drawing }: { drawing: GestureDrawing }): ReactElement {
  const { model, paint, lines, tool, fingers = [] } = drawing;
  return (
    <Svg aria-hidden width={96} height={64} viewBox="0 0 96 64">
      <G fill="none" stroke={colors.outline} strokeWidth={2.25} strokeLinecap="round" strokeLinejoin="round">
        {model ? <Circle cx={model.at[0]} cy={model.at[1]} r={model.radius} fill={colors.surface} /> : null}
        {paint ? <Path d={paint} fill={colors.stage} stroke="none" /> : null}
        {lines ? <Path d={lines} /> : null}
        {tool ? <Path d={tool} fill={colors.accent} /> : null}
        {fingers.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={8} fill={colors.accent} />
        ))}
      </G>
    </Svg>
  );
}
