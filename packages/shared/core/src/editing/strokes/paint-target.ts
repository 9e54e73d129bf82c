import { blurLevels, colorBlur } from '../../brush/blur';
import { colorInk, levelInk } from '../../brush/inks';
import type { Canvas } from '../../brush/painter';
import type { PaintSettings } from '../../brush/settings';
import { notAllowed } from '../../errors/refusal';
import type { PaintLayer } from '../../layers/layer';

export type Medium = Canvas['medium'];

/** What a paint brush does to a layer. It throws a `Refusal` where nothing would show. */
export function mediumFor(
  layer: PaintLayer,
  { brush, color, mask }: Pick<PaintSettings, 'brush' | 'color' | 'mask'>,
): Medium {
  if (!layer.visible) throw notAllowed(`${layer.name} is hidden.`, 'Show the layer to paint on it.');
  if (mask) {
    if (!layer.mask) throw notAllowed(`${layer.name} has no mask.`, 'Add a mask to paint it.');
    if (!layer.mask.enabled) throw notAllowed(`The mask of ${layer.name} is off.`, 'Turn it on to paint it.');
    if (brush === 'blur') return { blur: blurLevels };
    return { ink: levelInk((mask === 'reveal') === (brush === 'brush') ? 255 : 0, 1) };
  }
  if (brush === 'blur') return { blur: colorBlur(layer.alphaLock) };
  if (brush === 'brush') return { ink: colorInk(color, layer.alphaLock) };
  if (layer.alphaLock)
    throw notAllowed('The eraser is off under Alpha Lock.', 'Turn Alpha Lock off to erase.');
  return { ink: levelInk(0, 4) };
}
