import type { HistoryCache } from '../editing/shelf';
import { settled, sourceOf } from '../formats/project/bytes';
import { runJob, type JobClock } from '../jobs/run-job';
import { SAVE_SLICE_MS } from './autosave';
import { copyBytes, reading, writing, type Folder } from './folder';

/** Keeps old undo steps as files, written in slices so that a stroke does not feel it. */
export function historyCacheIn(folder: Folder, clock: JobClock): HistoryCache {
  return {
    write: (key, bytes) =>
      runJob(
        writing(folder, key, (output) => copyBytes(sourceOf(bytes), output)),
        { clock, sliceMs: SAVE_SLICE_MS },
      ),
    read: (key) => runJob(reading(folder, key, (source) => settled(source.read(0, source.size)))),
    remove: (key) => folder.remove(key),
  };
}
