/** Resolves once waiting touches and renders have run. A timer would wait for the next frame on Android. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 16 }));
}
