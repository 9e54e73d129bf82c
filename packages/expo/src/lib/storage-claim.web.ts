/** After a reload, the page that came before takes a moment to let go. */
const GRACE_MS = 400;

let claim: Promise<void> | null = null;

/** One tab has the projects until it closes. Any other waits its turn. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  // A page that is not secure has no locks. There, a save that meets another tab's work goes to a new file.
  if (!navigator.locks) return Promise.resolve();
  claim ??= new Promise((resolve) => {
    void navigator.locks.request('projects', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
  const timer = setTimeout(onWaiting, GRACE_MS);
  return claim.then(() => clearTimeout(timer));
}

/** Without this, a browser may clear the site's storage when the disk runs low. */
export function askToKeepStorage(): void {
  void navigator.storage?.persist?.();
}

export function warnBeforeClosing(shouldWarn: () => boolean): () => void {
  const warn = (event: BeforeUnloadEvent): void => {
    if (shouldWarn()) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
