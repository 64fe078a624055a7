// Fails if the source map named on the command line holds code that is only for development.
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

const OUR_TOOLING = /^(dev|tools|bench|e2e|__tests__)\//;
const PREVIEW_LIBRARIES = /(^|\/)node_modules\/(sql\.js|react-dom|react-native-web)\//;

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const paths = sources.map(source => relative('.', source));

if (!paths.includes('index.js')) {
  console.error('The source map does not name index.js, so its paths cannot be checked.');
  process.exitCode = 1;
}

for (const path of paths) {
  if (OUR_TOOLING.test(path) || PREVIEW_LIBRARIES.test(path)) {
    console.error(`${path} must not be in a release.`);
    process.exitCode = 1;
  }
}
