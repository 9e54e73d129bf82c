// Neither decoder can be imported where it lies: Draco's is a CommonJS script inside a package of ES modules,
// and meshoptimizer does not export its JavaScript one. Copies under the right extensions load everywhere.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../support/paths';

const FOLDER = join(ROOT, 'packages/shared/core/src/formats/gltf/generated');

function copy(source: string, name: string, declaration: string): void {
  copyFileSync(join(ROOT, 'node_modules', source), join(FOLDER, name));
  writeFileSync(join(FOLDER, name.replace(/\.(.?)js$/, '.d.$1ts')), `${declaration}\n`);
}

mkdirSync(FOLDER, { recursive: true });
copy(
  'three/examples/jsm/libs/draco/gltf/draco_decoder.js',
  'draco.cjs',
  'declare function createDraco(options: object): Promise<unknown>;\nexport = createDraco;',
);
copy(
  'meshoptimizer/meshopt_decoder_reference.js',
  'meshopt.js',
  "export { MeshoptDecoder } from 'meshoptimizer/decoder';",
);
