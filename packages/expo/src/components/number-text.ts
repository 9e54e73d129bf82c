import type { Reading } from './use-typed-value';

export interface NumberRules {
  min?: number;
  max?: number;
  integer?: boolean;
  unit?: string;
}

/** Keeps every coordinate and its square finite in 32 bits. */
const LARGEST = 1e12;

const WHOLE = /^[-+]?\d+$/;
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

/** Three decimals, or three digits of a value too small for those. */
export function formatNumber(value: number): string {
  const small = Math.abs(value) < 0.1;
  return String(Number(small ? Number(value.toFixed(6)).toPrecision(3) : value.toFixed(3)));
}

/** Reads a number as people type it: with a decimal point or comma, either minus sign, and perhaps its unit. */
export function readNumber(
  text: string,
  { min, max, integer = false, unit = '' }: NumberRules,
): Reading<number> {
  const digits = text.replace(unit, '').trim().replace(',', '.').replace(/^[−–]/, '-');
  if (!(integer ? WHOLE : DECIMAL).test(digits))
    return { error: integer ? 'Enter a whole number.' : 'Enter a number.' };

  const value = Number(digits);
  const tooLow = min !== undefined && value < min;
  const tooHigh = max !== undefined && value > max;
  if ((tooLow || tooHigh) && min !== undefined && max !== undefined)
    return { error: `Enter ${min} to ${max}.` };
  if (tooLow) return { error: `Enter ${min} or more.` };
  if (tooHigh) return { error: `Enter ${max} or less.` };
  return Math.abs(value) > LARGEST ? { error: 'That is too large.' } : { value };
}
