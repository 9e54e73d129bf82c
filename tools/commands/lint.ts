import { runEslint } from '../support/style';

await runEslint(process.argv.slice(2));
