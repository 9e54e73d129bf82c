import { runPrettier } from '../support/style';

await runPrettier('--write', process.argv.slice(2));
