import { runExpo } from '../build/expo';

await runExpo(['start', '--web', ...process.argv.slice(2)], 'stand-in');
