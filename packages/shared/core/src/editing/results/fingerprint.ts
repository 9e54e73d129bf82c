import { strToU8 } from 'fflate';
import { checksumOf } from '../../formats/project/checksums';
import { crc32 } from '../../formats/project/zip/crc';
import type { Job } from '../../jobs/job';
import { paintArrays } from '../../layers/remap';
import { freezeArrays } from '../../mesh/frozen-arrays';
import type { Modifier } from '../../modeling/modifiers/modifier';
import { worksOf, type Inputs } from './inputs';

/** They say nothing of the outcome, and a copy has others. */
const IGNORED_FIELDS = ['id', 'enabled', 'operandId', 'result'];

/**
 * "shape/paint": a digest of the content, so it survives saving, undoing and copying. The arrays' checksums are
 * those that saving keeps. Null when there is nothing to make, as for a Boolean with no operand.
 */
export function* fingerprintOf(inputs: Inputs): Job<string | null> {
  const { modifier, operand, placement } = inputs;
  if (modifier.type === 'boolean' && !operand) return null;
  const shape: unknown[] = [settingsOf(modifier), placement];
  const paint: unknown[] = [];
  for (const { start, pending } of worksOf(inputs)) {
    const { positions, faceStarts, corners, uvs, tints, slots, hardEdges } = start.mesh;
    shape.push(start.materialIds, pending.map(settingsOf));
    shape.push(yield* checksumsOf([positions, faceStarts, corners, uvs, tints, slots, hardEdges]));
    for (const { name, blend, opacity, visible, alphaLock, mask } of start.layers)
      paint.push([name, blend, opacity, visible, alphaLock, mask?.enabled]);
    paint.push(yield* checksumsOf(paintArrays(start)));
  }
  return [shape, paint].map((facts) => crc32(strToU8(JSON.stringify(facts))).toString(16)).join('/');
}

export function haveSameShape(first: string, second: string): boolean {
  return first.split('/')[0] === second.split('/')[0];
}

function settingsOf(modifier: Modifier): unknown {
  const fields = Object.entries(modifier).filter(([name]) => !IGNORED_FIELDS.includes(name));
  return fields.sort(([first], [second]) => (first < second ? -1 : 1));
}

function* checksumsOf(arrays: readonly (ArrayBufferView | null)[]): Job<(number | null)[]> {
  const frozen = freezeArrays();
  try {
    const checksums: (number | null)[] = [];
    for (const array of arrays) checksums.push(array && (yield* checksumOf(array, frozen)));
    return checksums;
  } finally {
    frozen.release();
  }
}
