import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { writeFileSync } from 'node:fs';

import { animatedScene } from './animated-scene';
import { paintedCreature } from './painted-creature';
import { pictureOf } from './picture';
import { robot } from './robot';
import { spacecraft } from './spacecraft';
import { speaker } from './speaker';
import { DATE } from './studio';

for (const build of [robot, spacecraft, paintedCreature, speaker, animatedScene]) {
  const project = build();
  const bytes = projectToBytes({ project, modifiedAt: DATE, thumbnail: pictureOf(project) });
  const path = `assets/examples/${project.name.toLowerCase().replaceAll(' ', '-')}.sculpt`;
  writeFileSync(new URL(`../../${path}`, import.meta.url), bytes);
  console.log(`${path}: ${Math.round(bytes.length / 1000)} kB`);
}
