import { runBrowserTests } from '../support/browser-tests';

await runBrowserTests(process.argv.slice(2));
