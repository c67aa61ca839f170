import { transformSync } from '@babel/core';
import { build } from 'esbuild';
import type { BuildOptions, Plugin } from 'esbuild';

import { PROJECT_DIRECTORY } from './paths';

/** Bundles into one script without comments or unused code, so only a real change alters it. */
export async function bundleScript(options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    minifyWhitespace: true,
    // Inlines constants. Hermes does not optimise evaluated source.
    minifySyntax: true,
    logLevel: 'silent',
    ...options,
    write: false,
  });
  return outputFiles[0].text;
}

/** Returns an expression whose value is the exports of `entryPath`. */
export async function bundleExpression(entryPath: string, plugins: Plugin[] = []): Promise<string> {
  const script = await bundleScript({
    entryPoints: [entryPath],
    plugins,
    format: 'iife',
    globalName: 'bundleExports',
    target: 'es2020',
    // Hermes has no async arrow functions.
    supported: { 'async-await': false },
  });
  return `(function(){${script}return bundleExports})()`;
}

/**
 * Lowers the syntax that Hermes lacks in evaluated source: classes, and block scoping, without
 * which all closures in a `for (let …)` loop see the last value. Babel renames `let` and `const`
 * to `var`, and moves a loop body into a function only when a closure captures its variables.
 */
export function lowerForHermes(source: string): string {
  const result = transformSync(source, {
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    sourceType: 'script',
    compact: true,
    targets: 'chrome 100',
    presets: [
      [
        '@babel/preset-env',
        { modules: false, include: ['transform-block-scoping', 'transform-classes'] },
      ],
    ],
  });
  if (!result?.code) throw new Error('Babel returned no code');
  return result.code;
}
