// What a phone's runtime has and the bare Hermes 0.12 VM lacks.
import { atob, btoa, TextDecoder, TextEncoder } from './text';

declare const print: (line: string) => void;

function log(...values: unknown[]): void {
  print(values.map((value) => (typeof value === 'string' ? value : describe(value))).join(' '));
}

function describe(value: unknown): string {
  return value instanceof Error ? String(value.stack) : (JSON.stringify(value) ?? String(value));
}

function at<T>(this: ArrayLike<T>, index: number): T | undefined {
  return this[index < 0 ? this.length + index : index];
}

function supply(target: object, members: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(members)) {
    if (!(name in target)) Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

supply(globalThis, {
  self: globalThis,
  console: { log, info: log, debug: log, warn: log, error: log },
  performance: { now: Date.now },
  queueMicrotask: (task: () => void): void => void Promise.resolve().then(task),
  // three's loaders make one whether or not they fetch.
  AbortController: class {
    signal = { aborted: false };
    abort(): void {
      this.signal.aborted = true;
    }
  },
  TextDecoder,
  TextEncoder,
  atob,
  btoa,
});
supply(Symbol, { asyncIterator: Symbol('asyncIterator') });
for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  supply(prototype, { at });
}
