import type { Modifier } from '../../modeling/modifiers/modifier';
import { MODIFIER_RANGES } from '../../modeling/modifiers/settings';
import type { MeshObject } from '../../project/project';

/**
 * The modifiers that make an object's cage, and the levels of subdivision that turn the cage into its surface.
 * Only an Array gives the same result before and after subdividing, so any other modifier ends the search.
 */
export function cageOf(object: MeshObject): { modifiers: Modifier[]; levels: number } {
  const modifiers = object.modifiers.filter(({ enabled }) => enabled);
  let levels = 0;
  for (let place = modifiers.length - 1; place >= 0; place--) {
    const modifier = modifiers[place];
    if (modifier.type === 'array') continue;
    if (modifier.type !== 'subsurf' || levels + modifier.levels > MODIFIER_RANGES.levels.max) break;
    levels += modifier.levels;
    modifiers.splice(place, 1);
  }
  return { modifiers, levels };
}
