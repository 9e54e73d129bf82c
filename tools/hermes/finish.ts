/** The VM exits with 0 after a rejected promise, so a script says that it reached its end. */
export const FINISHED = '\u0004finished';

/** Reports the outcome of a Hermes script's work to `runOnHermes`. */
export function finish(work: Promise<unknown>): void {
  work.then(
    () => console.log(FINISHED),
    (error: unknown) => console.error(error),
  );
}
