/** Fails if the bundle of the given source map contains development or test code. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from './paths';

const FORBIDDEN_SOURCE =
  /^(dev|test|server|node_modules\/react-native-web)\/|^src\/.*\.test\./;

const sourceMapPath = process.argv[2]!;
const {sources}: {sources: string[]} = JSON.parse(
  readFileSync(sourceMapPath, 'utf8'),
);
const relativeSources = sources.map(source =>
  path.relative(ROOT_DIRECTORY, source),
);
const forbiddenSources = relativeSources.filter(source =>
  FORBIDDEN_SOURCE.test(source),
);

if (!relativeSources.includes('App.tsx')) {
  throw new Error(`${sourceMapPath} does not list App.tsx`);
}
if (forbiddenSources.length > 0) {
  throw new Error(`The bundle contains ${forbiddenSources.join(', ')}`);
}
console.log(`${sources.length} modules, none from dev/ or test/`);
