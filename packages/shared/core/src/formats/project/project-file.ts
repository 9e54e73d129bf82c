import type { Project } from '../../project/project';

export const DOCUMENT_ENTRY = 'project.json';
export const THUMBNAIL_ENTRY = 'thumbnail.png';

export const MOST_DOCUMENT_BYTES = 128 * 1024 * 1024;
export const MOST_THUMBNAIL_BYTES = 4 * 1024 * 1024;

/** All that a `.sculpt` file holds. */
export interface ProjectFile {
  readonly project: Project;
  /** ISO 8601. */
  readonly modifiedAt: string;
  /** A PNG. */
  readonly thumbnail: Uint8Array | null;
}

/** True for any zip. A project's content decides its type, and no model format is a zip. */
export function looksLikeProject(start: Uint8Array): boolean {
  return start[0] === 0x50 && start[1] === 0x4b && start[2] === 3 && start[3] === 4;
}
