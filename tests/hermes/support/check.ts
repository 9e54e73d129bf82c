const checks: { name: string; body: () => unknown }[] = [];

/** Adds a check to run on the Hermes VM. The body may be async. */
export function check(name: string, body: () => unknown) {
  checks.push({ name, body });
}

export function assert(condition: unknown, message = 'Expected a true value'): asserts condition {
  if (!condition) throw new Error(message);
}

/** Compares as JSON, with typed arrays as plain arrays. */
export function assertEqual(actual: unknown, expected: unknown) {
  const [got, wanted] = [actual, expected].map((value) =>
    JSON.stringify(value, (_, part) => (ArrayBuffer.isView(part) ? Array.from(part as Uint8Array) : part)),
  );
  assert(got === wanted, `Expected ${wanted?.slice(0, 300)} but got ${got?.slice(0, 300)}`);
}

export function assertNear(actual: number, expected: number, tolerance = 1e-5) {
  assert(Math.abs(actual - expected) <= tolerance, `Expected ${expected} ± ${tolerance} but got ${actual}`);
}

export async function runChecks() {
  assert(checks.length > 0, 'This file has no checks');
  for (const { name, body } of checks) {
    console.log(name);
    await body();
  }
}
