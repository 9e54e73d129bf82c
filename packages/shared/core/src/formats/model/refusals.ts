import { Refusal } from '../../errors/refusal';

export function unreadable(cause: string): Refusal {
  return new Refusal('unreadable', "Couldn't read this model.", cause);
}

export function needsSeparateFiles(uri: string): Refusal {
  const message = 'This file needs separate files; use a self-contained GLB or glTF.';
  return new Refusal('needs-separate-files', message, `It refers to ${quoted(uri)}.`);
}

export function noFaces(cause: string | null): Refusal {
  return new Refusal('no-faces', 'This file has no faces to edit.', cause);
}

/** A piece of the file, short enough for a message. */
export function quoted(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
