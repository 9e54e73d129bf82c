import AsyncStorage from '@react-native-async-storage/async-storage';
import { BRUSH_DEFAULTS, type PaintBrush, type SculptBrush } from '@sculpt/core/brush/settings';
import type { Rgb } from '@sculpt/core/math/color';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Brush = SculptBrush | PaintBrush;
export type PaintTool = PaintBrush | 'fill';

export interface BrushSize {
  radius: number;
  strength: number;
}

interface Brushes {
  sculptBrush: SculptBrush;
  inverted: boolean;
  paintTool: PaintTool;
  /** The next touch samples a colour, and then the tool is back. */
  eyedropper: boolean;
  visibleOnly: boolean;
  /** Each brush keeps its own. */
  sizes: Partial<Record<Brush, BrushSize>>;
  color: Rgb;
  /** Newest first. */
  recentColors: Rgb[];
}

const RECENT_COLORS = 12;

export const useBrushes = create<Brushes>()(
  persist(
    (): Brushes => ({
      sculptBrush: 'pull',
      inverted: false,
      paintTool: 'brush',
      eyedropper: false,
      visibleOnly: true,
      sizes: {},
      color: [229, 56, 59],
      recentColors: [],
    }),
    {
      name: 'brushes',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ color, recentColors }) => ({ color, recentColors }),
    },
  ),
);

export function sizeOf({ sizes }: Brushes, brush: Brush): BrushSize {
  return sizes[brush] ?? BRUSH_DEFAULTS[brush];
}

export function resizeBrush(brush: Brush, change: Partial<BrushSize>): void {
  useBrushes.setState((state) => ({
    sizes: { ...state.sizes, [brush]: { ...sizeOf(state, brush), ...change } },
  }));
}

/** Picking a colour means painting with it, so a tool that has none gives way to the brush. */
export function chooseColor(color: Rgb): void {
  useBrushes.setState(({ paintTool }) => ({
    color,
    eyedropper: false,
    paintTool: paintTool === 'fill' ? 'fill' : 'brush',
  }));
}

export function noteColorUsed(): void {
  const { color, recentColors } = useBrushes.getState();
  if (`${recentColors[0]}` === `${color}`) return;
  const others = recentColors.filter((other) => `${other}` !== `${color}`);
  useBrushes.setState({ recentColors: [color, ...others].slice(0, RECENT_COLORS) });
}
