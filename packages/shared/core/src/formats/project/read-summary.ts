import type { Job } from '../../jobs/job';
import { FORMAT_VERSION } from '../../project/format-version';
import { openArchive, readDocument, readThumbnail } from './archive';
import type { ByteSource } from './bytes';
import { DOCUMENT_ENTRY } from './project-file';
import { headerSchema, parsed } from './schema';

/** Parsing more than this would hold up the rest of a gallery. */
const HEAVY_DOCUMENT_BYTES = 2 * 1024 * 1024;

export interface ProjectSummary {
  /** Null for a scene of thousands of objects. */
  readonly header: { id: string; name: string; createdAt: string; modifiedAt: string } | null;
  readonly thumbnail: Uint8Array | null;
}

/** What a gallery shows, from a few short reads. No mesh is touched, so damage inside one goes unseen. */
export function* readSummary(source: ByteSource, newestFormat = FORMAT_VERSION): Job<ProjectSummary> {
  const archive = yield* openArchive(source, true);
  const isHeavy = archive.get(DOCUMENT_ENTRY).size > HEAVY_DOCUMENT_BYTES;
  const header = isHeavy ? null : parsed(headerSchema, (yield* readDocument(archive, newestFormat)).json);
  return { header, thumbnail: yield* readThumbnail(archive) };
}
