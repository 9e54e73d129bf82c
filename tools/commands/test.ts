import { buildRelease } from '../build/expo';
import { runHermesChecks } from '../hermes/checks';
import { runBrowserTests } from '../support/browser-tests';
import { fail, runProgram } from '../support/programs';
import { runEslint, runPrettier } from '../support/style';

const TYPED_PROJECTS = ['packages/shared/core', 'packages/expo', 'tools'];

/** In order, the quick ones first. Each takes the arguments that follow its name. */
const STEPS: Record<string, (args: string[]) => Promise<void>> = {
  format: (files) => runPrettier('--check', files),
  lint: runEslint,
  types: async (projects) => {
    for (const project of projects.length > 0 ? projects : TYPED_PROJECTS) {
      await runProgram('typescript', ['tsc', '--project', project]);
    }
  },
  core: (args) => runProgram('vitest', ['vitest', 'run', ...args]),
  app: (args) => runProgram('jest', ['jest', ...args]),
  hermes: runHermesChecks,
  bundles: buildRelease,
  browser: runBrowserTests,
};

const [only, ...args] = process.argv.slice(2);
if (only && !(only in STEPS)) fail(`No such step. Choose from: ${Object.keys(STEPS).join(', ')}`);

for (const name of only ? [only] : Object.keys(STEPS)) {
  console.log(`== ${name}`);
  const start = performance.now();
  await STEPS[name](args);
  console.log(`== ${name} passed in ${Math.round((performance.now() - start) / 1000)} s`);
}
