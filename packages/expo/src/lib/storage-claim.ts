/** Resolves once this is the only running copy of the app, as on a phone it always is. */
export const claimStorage: (onWaiting: () => void) => Promise<void> = async () => undefined;

/** A phone never clears an app's documents, so there is nothing to ask for. */
export function askToKeepStorage(): void {}

/** A phone gives no chance to ask before the app closes: it is saved on going to the background. */
export const warnBeforeClosing: (shouldWarn: () => boolean) => () => void = () => () => undefined;
