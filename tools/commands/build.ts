import { buildRelease } from '../build/expo';

await buildRelease(process.argv.slice(2));
