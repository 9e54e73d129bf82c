import type { PaintLayer } from '@sculpt/core/layers/layer';
import type { Rgb } from '@sculpt/core/math/color';
import { distance } from '@sculpt/core/math/vector';
import type { MeshObject } from '@sculpt/core/project/project';
import Layers from 'lucide-react-native/icons/layers';

import { resizeBrush, useBrushes } from '../../store/brushes';
import { getPaintTarget } from '../../store/mesh-choices';
import { setMode } from '../../store/workspace';
import { type Cue, inSheet, lastEditWas, type Step, toMode, type Tour } from './tour';

/** Between two colours' bytes. Any nearer, and new paint would hardly show on the old. */
const CLEAR_DIFFERENCE = 40;
/** Wide enough that strokes on two layers will cross. */
const BRUSH = { radius: 40, strength: 1 };

/** The colour where the paint is thickest, or null if there is none. */
function paintOn({ colors }: PaintLayer): Rgb | null {
  let best = 0;
  for (let at = 4; at < colors.length; at += 4) if (colors[at + 3] > colors[best + 3]) best = at;
  return colors[best + 3] > 0 ? [colors[best], colors[best + 1], colors[best + 2]] : null;
}

const inLayers = (cue: Cue): Cue => inSheet('Layers', 'Open the layer list.', cue);

const ADD_LAYER: Cue = { text: 'Add a layer, to keep new paint apart.', control: 'Add layer' };

function toLayer(object: MeshObject, layer: PaintLayer): Cue | null {
  const { id: group, name } = layer;
  if (!layer.visible) return inLayers({ text: `Show ${name} again.`, control: 'Show layer', group });
  return getPaintTarget(object).layer === layer
    ? null
    : inLayers({ text: `Choose ${name}.`, control: name, group });
}

function toBrush(): Cue | null {
  const { paintTool, eyedropper } = useBrushes.getState();
  const paints = !eyedropper && (paintTool === 'brush' || paintTool === 'fill');
  return paints ? null : { text: 'Pick up the Brush.', control: 'Brush' };
}

/** To a brush that paints colour, and not the colour that is already on `other`. */
function toPainting(object: MeshObject, other?: PaintLayer): Cue | null {
  if (getPaintTarget(object).maskPaint) return { text: 'Finish the mask first.', control: 'Finish the mask' };
  const used = other && paintOn(other);
  if (!used || distance(used, useBrushes.getState().color) > CLEAR_DIFFERENCE) return toBrush();
  return inSheet('Color', 'Choose another color.', { text: 'Pick a color that stands out.', control: 'Hue' });
}

type LayerCue = (layer: PaintLayer, object: MeshObject) => Cue;

/** A cue about a layer over Base: the chosen one, or else the top one. */
function onUpperLayer(cue: LayerCue): Step['cue'] {
  return (object) => {
    const upper = object.surface.layers.slice(1);
    const layer = upper.find((one) => one === getPaintTarget(object).layer) ?? upper.at(-1);
    return toMode('paint') ?? (layer ? (toLayer(object, layer) ?? cue(layer, object)) : inLayers(ADD_LAYER));
  };
}

function layerStep(isDone: (layer: PaintLayer) => boolean, cue: LayerCue): Step {
  return { isDone: ({ surface }) => surface.layers.slice(1).some(isDone), cue: onUpperLayer(cue) };
}

function recolorCue(layer: PaintLayer, object: MeshObject): Cue {
  const isPainted = paintOn(layer) !== null;
  if (layer.alphaLock !== isPainted) {
    const text = isPainted
      ? 'Turn on Alpha Lock, to recolor this layer.'
      : 'Unlock this layer. It has no paint yet.';
    return inLayers({ text, control: 'Alpha Lock', group: layer.id });
  }
  const text = isPainted ? "Paint all over. Only this layer's paint changes." : 'Paint on this layer first.';
  return toPainting(object, layer) ?? { text };
}

function maskCue({ mask }: PaintLayer, object: MeshObject): Cue {
  const { maskPaint } = getPaintTarget(object);
  if (!mask) return inLayers({ text: 'Add a mask. It hides paint without erasing it.', control: 'Add mask' });
  if (!maskPaint) return inLayers({ text: 'Tap Paint mask.', control: 'Paint mask' });
  if (maskPaint === 'reveal') return { text: 'Set the brush to Hide.', control: 'Hide' };
  return toBrush() ?? { text: 'Drag over your paint to hide part of it.' };
}

export const PAINT_TOUR: Tour = {
  id: 'paint-layers',
  name: 'Learn paint layers',
  summary: 'Paint in layers, then blend, mask and merge.',
  icon: Layers,
  practice: { name: 'Paint practice', shape: 'sphere' },
  prepare() {
    setMode('paint');
    useBrushes.setState({ paintTool: 'brush', eyedropper: false });
    resizeBrush('brush', BRUSH);
  },
  steps: [
    {
      isDone: ({ surface }) => paintOn(surface.layers[0]) !== null,
      cue: (object) =>
        toMode('paint') ??
        toLayer(object, object.surface.layers[0]) ??
        toPainting(object) ?? { text: 'Drag on the ball to paint its Base layer.' },
    },
    { isDone: ({ surface }) => surface.layers.length > 1, cue: () => toMode('paint') ?? inLayers(ADD_LAYER) },
    layerStep(
      (layer) => paintOn(layer) !== null,
      (layer, object) =>
        layer.alphaLock
          ? recolorCue(layer, object)
          : (toPainting(object, object.surface.layers[0]) ?? { text: 'Paint across your first stroke.' }),
    ),
    layerStep(
      ({ blend }) => blend !== 'normal',
      () =>
        inLayers(
          inSheet('Blend mode', 'A blend mode mixes a layer with those below.', {
            text: 'Try Multiply, which darkens like ink.',
            control: 'Multiply',
          }),
        ),
    ),
    layerStep(
      ({ opacity }) => opacity < 100,
      () => inLayers({ text: 'Lower the opacity: type it, or drag the slider.', control: 'Opacity' }),
    ),
    layerStep(({ alphaLock }) => alphaLock && lastEditWas('Paint', 'Fill'), recolorCue),
    layerStep(({ mask }) => mask?.values.some((value) => value < 255) === true, maskCue),
    {
      cue: onUpperLayer(() =>
        inLayers({ text: 'Merge Down joins it to the layer below.', control: 'Merge Down' }),
      ),
      isDone: () => lastEditWas('Merge Down', 'Merge Visible'),
    },
  ],
  farewell: 'Merged, and it looks the same. Undo brings the layers back.',
};
