let commit: (() => void) | null = null;

/** Names the field that holds typed text which is not applied yet. */
export function startTyping(commitField: () => void): void {
  commit = commitField;
}

/** Applies that text. On a phone a field keeps its focus when a button is tapped, so blur comes too late. */
export function finishTyping(): void {
  const commitField = commit;
  commit = null;
  commitField?.();
}
