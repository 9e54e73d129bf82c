// Hermes cannot run the Draco and meshopt encoders, so its tests and benchmarks are handed packed spheres.
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { triangleVertices } from '@sculpt/core/mesh/triangulate';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dracoModel, meshoptModel } from '../../tests/core/support/compressed-models';
import { ROOT } from '../support/paths';

const FOLDER = join(ROOT, 'tests/hermes/generated');
const sphere = quadSphere(48);

mkdirSync(FOLDER, { recursive: true });
writeFileSync(join(FOLDER, 'draco.glb'), dracoModel(sphere.positions, triangleVertices(sphere)).glb());
writeFileSync(join(FOLDER, 'meshopt.glb'), meshoptModel(sphere.positions, triangleVertices(sphere)).glb());
