import { runJob } from '@sculpt/core/jobs/run-job';
import { FORMAT_VERSION } from '@sculpt/core/project/format-version';
import { Library, type Listing } from '@sculpt/core/storage/library';
import Constants from 'expo-constants';
import { create } from 'zustand';

import { projectsFolder } from '../../lib/folders';
import { newId } from '../../lib/ids';
import { jobClock } from '../../store/jobs';

export const now = (): string => new Date().toISOString();

export const newestFormat: number = Constants.expoConfig?.extra?.projectFormatVersion ?? FORMAT_VERSION;

export const library = new Library(projectsFolder, { newId, now, newestFormat });

interface Listings {
  /** Null until the first listing is in. */
  listings: Listing[] | null;
  failed: boolean;
}

export const useListings = create<Listings>(() => ({ listings: null, failed: false }));

let refreshing = Promise.resolve();

/** Listings run in turn, so that a slow one cannot cover a later one. Never rejects. */
export function refreshListings(): Promise<void> {
  const show = (listings: Listing[]): void => useListings.setState({ listings, failed: false });
  refreshing = refreshing
    .then(() => runJob(library.list(show), { clock: jobClock, sliceMs: 12 }))
    .then(show, () => useListings.setState({ failed: true }));
  return refreshing;
}
