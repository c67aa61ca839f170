import path from 'node:path';
import type { Plugin } from 'esbuild';

import { bundleExpression } from '../lib/bundle';
import { PROJECT_DIRECTORY } from '../lib/paths';

/**
 * Code splitting within one script. `functionNames` maps the path of a module to the function that
 * the rest of the bundle imports from it. The module and its own copy of its imports move into a
 * function body that runs on the first call, and Hermes compiles a body only when it runs.
 */
export function deferModules(functionNames: Readonly<Record<string, string>>): Plugin {
  return {
    name: 'defer-modules',
    setup(build) {
      build.onLoad({ filter: /\.ts$/ }, async ({ path: filePath }) => {
        const modulePath = path.relative(PROJECT_DIRECTORY, filePath).replaceAll(path.sep, '/');
        const functionName = functionNames[modulePath];
        if (functionName === undefined) return undefined;
        const contents = `
          let moduleExports;
          export function ${functionName}(...args) {
            moduleExports ??= ${await bundleExpression(modulePath)};
            return moduleExports.${functionName}(...args);
          }`;
        return { contents };
      });
    },
  };
}
