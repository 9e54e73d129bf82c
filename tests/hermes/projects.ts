import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { runJob } from '@sculpt/core/jobs/run-job';
import { meshObjects } from '@sculpt/core/project/access';

import { fileBytes } from '../../tools/hermes/text';
import { libraryIn, MemoryFolder } from '../core/support/memory-folder';
import { fileOf, richProject } from '../core/support/rich-project';
import formatOne from '../fixtures/projects/format-1.sculpt';
import formatTwo from '../fixtures/projects/format-2.sculpt';
import { assertEqual, check } from './support/check';

check('opens the frozen files of both formats', () => {
  const [expected] = meshObjects(richProject());
  const [old] = meshObjects(projectFromBytes(fileBytes(formatOne)).project);
  const [current] = meshObjects(projectFromBytes(fileBytes(formatTwo)).project);
  assertEqual(old.surface.layers[0].colors, expected.surface.layers[0].colors);
  assertEqual(current.surface, expected.surface);
});

check('saves, lists, renames and opens projects with awkward names', async () => {
  const folder = new MemoryFolder();
  const names = ['a/b 🦖', 'caf\u00e9', 'CAFE\u0301'];
  for (const name of names) await runJob(libraryIn(folder).add(richProject(name)));
  const library = libraryIn(folder);
  const listings = await runJob(library.list());
  assertEqual(listings.map(({ name }) => name).reverse(), names);
  await runJob(library.rename(listings[0].fileName, 'Whole'));
  const { project } = (await runJob(library.open('Whole.sculpt'))).file;
  assertEqual(meshObjects(project)[0].surface, meshObjects(richProject())[0].surface);
});

check('recovers a save that was cut off, and drops half of one', async () => {
  const folder = new MemoryFolder();
  const bytes = projectToBytes(fileOf(richProject('Cat')));
  folder.put('.Cat.sculpt.saving', bytes);
  folder.put('.Dog.sculpt.saving', bytes.slice(0, 5000));
  await runJob(libraryIn(folder).list());
  assertEqual(folder.names(), ['Cat.sculpt']);
});
