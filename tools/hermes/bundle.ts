import { transformAsync } from '@babel/core';
import { build, transform, type Plugin } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { ROOT } from '../support/paths';

const LOWERED = join(ROOT, 'node_modules/.cache/hermes');
const PRESET = '@react-native/babel-preset';
/** Everything besides a file's own text that decides what it is lowered to. */
const RECIPE = [fileURLToPath(import.meta.url), join(ROOT, 'node_modules', PRESET, 'package.json')]
  .map((file) => readFileSync(file, 'utf8'))
  .join();

async function lower(path: string, source: string): Promise<string> {
  const { code } = await transform(source, {
    loader: path.endsWith('.ts') ? 'ts' : 'js',
    sourcefile: path,
    target: 'es2021',
    define: { 'import.meta.url': '"file:///"' },
  });
  const lowered = await transformAsync(code, {
    filename: 'module.js',
    cwd: ROOT,
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'unambiguous',
    presets: [
      [
        PRESET,
        {
          dev: false,
          disableImportExportTransform: true,
          enableBabelRuntime: false,
          unstable_transformProfile: 'default',
        },
      ],
    ],
  });
  return lowered?.code ?? '';
}

/** Babel needs many seconds for a library the size of three, so each file's result is kept. */
const lowerForHermes: Plugin = {
  name: 'lower-for-hermes',
  setup(bundler): void {
    mkdirSync(LOWERED, { recursive: true });
    bundler.onLoad({ filter: /\.([cm]?js|ts)$/, namespace: 'file' }, async ({ path }) => {
      const source = readFileSync(path, 'utf8');
      const kept = join(LOWERED, createHash('sha1').update(RECIPE).update(source).digest('hex'));
      if (!existsSync(kept)) {
        const draft = `${kept}.${process.hrtime.bigint()}`;
        writeFileSync(draft, await lower(path, source));
        renameSync(draft, kept);
      }
      return { contents: readFileSync(kept), loader: 'js' };
    });
  },
};

/** Libraries name Node's modules on paths that a phone never takes. Metro leaves them empty too. */
const emptyNodeModules: Plugin = {
  name: 'empty-node-modules',
  setup(bundler): void {
    bundler.onResolve({ filter: /^(node:.*|fs|path)$/ }, ({ path }) => ({ path, namespace: 'empty' }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
  },
};

/** Bundles a module, given as source with paths relative to the root, into one script that Hermes accepts. */
export async function bundleForHermes(entrySource: string, outfile: string): Promise<void> {
  await build({
    stdin: { contents: `import './tools/hermes/globals';\n${entrySource}`, resolveDir: ROOT },
    absWorkingDir: ROOT,
    outfile,
    bundle: true,
    format: 'iife',
    platform: 'browser',
    target: 'hermes0.12',
    // Hermes has these well enough for the bundler's own glue, and esbuild cannot lower them all.
    supported: {
      arrow: true,
      'const-and-let': false,
      'default-argument': true,
      destructuring: true,
      'for-of': true,
      generator: true,
      'rest-argument': true,
    },
    loader: { '.obj': 'base64', '.glb': 'base64', '.sculpt': 'base64' },
    define: { 'process.env.NODE_ENV': '"production"' },
    plugins: [emptyNodeModules, lowerForHermes],
    logLevel: 'error',
  });
}
