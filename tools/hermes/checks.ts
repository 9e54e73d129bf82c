import { join } from 'node:path';

import { listEntries, ROOT } from '../support/paths';
import { fail } from '../support/programs';
import { runOnHermes } from './run';

/** Runs the named files of tests/hermes on the VM, or all of them. */
export async function runHermesChecks(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : listEntries(join(ROOT, 'tests/hermes'))) {
    const entry = `
      import './tests/hermes/${name}';
      import { runChecks } from './tests/hermes/support/check';
      import { finish } from './tools/hermes/finish';
      finish(runChecks());`;
    const passed = await runOnHermes(`test-${name}`, entry, (line) => console.log(`${name}: ${line}`));
    if (!passed) fail(`tests/hermes/${name}.ts failed.`);
  }
}
