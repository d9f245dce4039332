// Fails when a bundle from `expo export --source-maps` contains development or test code.
import { globSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE =
  /^\/(benchmarks|dev|scripts|server|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

/** An export with `--no-bytecode` writes an index map, which has `sections`. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  if ('sources' in sourceMap) return sourceMap.sources;
  return sourceMap.sections.flatMap(({ map }) => listSources(map));
}

function readBundleSources(platform: string): string[] {
  return globSync(`dist/_expo/static/js/${platform}/*.map`).flatMap((sourceMapPath) =>
    listSources(JSON.parse(readFileSync(sourceMapPath, 'utf8'))),
  );
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  // FORBIDDEN_SOURCE would match nothing if the paths stopped being relative to the repository.
  if (!sources.includes('/AppRoot.tsx')) {
    throw new Error(`dist/ has no ${platform} source map that lists /AppRoot.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/ or test/`);
}
