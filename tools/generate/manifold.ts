// Phones have no WebAssembly, so manifold's is converted to JavaScript and joined to the library's own bindings.
import { build, type Plugin } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../support/paths';

const FOLDER = join(ROOT, 'packages/shared/core/src/modeling/boolean/generated');
const LOWERED = join(FOLDER, 'lowered.wasm');

function binaryen(tool: string, args: string[]): string {
  const script = join(ROOT, 'node_modules/binaryen/bin', tool);
  return execFileSync(process.execPath, [script, ...args], { encoding: 'utf8', maxBuffer: 2 ** 28 });
}

/** The source of `instantiate(imports)`, which returns the module's exports. */
function convert(): string {
  binaryen('wasm-opt', [
    join(ROOT, 'node_modules/manifold-3d/manifold.wasm'),
    ...['--enable-bulk-memory', '--enable-sign-ext', '--enable-nontrapping-float-to-int'],
    // wasm2js does not know these two kinds of instruction.
    ...['--signext-lowering', '--llvm-nontrapping-fptoint-lowering'],
    ...['-o', LOWERED],
  ]);
  const source = binaryen('wasm2js', [LOWERED, '--enable-bulk-memory', '--emscripten', '-O']);
  rmSync(LOWERED);
  return source;
}

const withoutNode: Plugin = {
  name: 'without-node',
  setup(bundler): void {
    bundler.onResolve({ filter: /^node:/ }, ({ path }) => ({ path, namespace: 'empty' }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: '' }));
  },
};

async function generate(): Promise<void> {
  console.error('Converting the boolean library, which takes about half a minute.');
  mkdirSync(FOLDER, { recursive: true });
  await build({
    stdin: {
      resolveDir: ROOT,
      contents: `import bind from 'manifold-3d';
      ${convert()}
      export const createManifold = () =>
        bind({ instantiateWasm: (imports, done) => done({ exports: instantiate(imports) }) });`,
    },
    outfile: join(FOLDER, 'manifold.js'),
    bundle: true,
    format: 'esm',
    minify: true,
    // The bindings then take the same path everywhere. A phone's TextDecoder lacks the UTF-16 that they ask for.
    define: {
      'globalThis.process': 'undefined',
      'globalThis.window': 'undefined',
      'globalThis.TextDecoder': 'undefined',
      'globalThis.FinalizationRegistry': 'undefined',
      'import.meta.url': '""',
      'WebAssembly.RuntimeError': 'Error',
    },
    plugins: [withoutNode],
    logLevel: 'error',
  });
  writeFileSync(
    join(FOLDER, 'manifold.d.ts'),
    `import type { ManifoldToplevel } from 'manifold-3d';
export function createManifold(): Promise<ManifoldToplevel>;\n`,
  );
}

// This runs whenever the lockfile changes, which seldom concerns these.
const recipe = [
  'tools/generate/manifold.ts',
  'node_modules/manifold-3d/package.json',
  'node_modules/binaryen/package.json',
]
  .map((file) => readFileSync(join(ROOT, file), 'utf8'))
  .join();
const stamp = join(FOLDER, 'recipe.txt');
if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== recipe) {
  await generate();
  writeFileSync(stamp, recipe);
}
