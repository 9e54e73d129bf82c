export type RefusalKind =
  | 'needs-separate-files'
  | 'no-faces'
  | 'unreadable'
  | 'too-large'
  | 'newer-format'
  | 'no-space'
  | 'not-allowed';

/** Something the app declines to do, in words for the user: one sentence, and perhaps a second with the cause. */
export class Refusal extends Error {
  readonly kind: RefusalKind;
  readonly detail: string | null;

  constructor(kind: RefusalKind, message: string, detail: string | null = null) {
    super(message);
    this.name = 'Refusal';
    this.kind = kind;
    this.detail = detail;
  }
}

export function notAllowed(message: string, detail: string | null = null): Refusal {
  return new Refusal('not-allowed', message, detail);
}
