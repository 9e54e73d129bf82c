// Rebuilds the bundled examples: node tools/run.mjs tools/examples/main.ts
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { writeFileSync } from 'node:fs';

import { apple } from './apple';
import { pictureOf } from './picture';

/** Fixed, like the ids, so that an unchanged example rebuilds to the same bytes. */
const DATE = '2027-01-01T00:00:00.000Z';

for (const [name, build] of Object.entries({ apple })) {
  let count = 0;
  const project = build(() => `${name}-${++count}`, DATE);
  const bytes = projectToBytes({ project, modifiedAt: DATE, thumbnail: pictureOf(project) });
  writeFileSync(new URL(`../../assets/examples/${name}.sculpt`, import.meta.url), bytes);
}
