import type { LayoutRectangle } from 'react-native';

import type { Layout } from '../../components/use-layout';
import { spacing } from '../../lib/theme';

export interface CardPlace {
  left: number;
  top: number;
  width: number;
}

interface Surroundings {
  leftHanded: boolean;
  saveFailed: boolean;
  /** Of the live sheet that is open, or 0. */
  sheetWidth: number;
  target: LayoutRectangle | undefined;
}

const GAP = spacing.row;
const UNDER_TOP_BAR = 60;
/** The Frame and View buttons, which share the card's row on an upright phone. */
const VIEW_CONTROLS = 2 * spacing.target + 2 * GAP;
const WIDTHS = { low: 250, roomy: 420 };
const LOW_WINDOW = 600;
const USUAL_HEIGHT = 100;

function restingPlace(layout: Layout, { leftHanded, saveFailed, sheetWidth }: Surroundings): CardPlace {
  const { insets, height, wide, landscape } = layout;
  const room = layout.width - insets.left - insets.right - 2 * GAP;
  const top = insets.top + UNDER_TOP_BAR;
  if (!wide && !landscape) {
    // Here it lies over the save state, which must show when it is bad news.
    return {
      left: insets.left + GAP,
      top: saveFailed ? top + spacing.target + GAP : top,
      width: room - VIEW_CONTROLS,
    };
  }

  const docked = sheetWidth > 0 ? sheetWidth + GAP : 0;
  const fromSheetSide = (offset: number, width: number): number =>
    insets.left + GAP + (leftHanded ? room - offset - width : offset);
  if (height >= LOW_WINDOW) {
    const width = Math.min(WIDTHS.roomy, room - docked);
    return { left: fromSheetSide(Math.max(docked, (room - width) / 2), width), top, width };
  }
  // A low window has room beside the model, until a sheet takes that and the card moves over the top bar.
  const width = Math.min(docked ? WIDTHS.roomy : WIDTHS.low, room - docked);
  return { left: fromSheetSide(docked, width), top: docked ? insets.top + GAP : top, width };
}

/** Above or beside the model, and never over the control that the card speaks of. */
export function placeCard(layout: Layout, surroundings: Surroundings): CardPlace {
  const place = restingPlace(layout, surroundings);
  const { target } = surroundings;
  if (!target) return place;
  const bottom = target.y + target.height;
  const sharesColumns = target.x < place.left + place.width && place.left < target.x + target.width;
  const sharesRows = target.y < place.top + USUAL_HEIGHT && place.top < bottom;
  return sharesColumns && sharesRows ? { ...place, top: bottom + GAP } : place;
}
