// Fails if the saved output of `react-native config` leaves out a dependency that has native code.
import { readdirSync, readFileSync } from 'node:fs';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function hasNativeCode(name) {
  const entries = readdirSync(`node_modules/${name}`);
  return entries.some(entry => entry === 'android' || entry.endsWith('.podspec'));
}

const linked = readJson(process.argv[2]).dependencies;
const libraries = Object.keys(readJson('package.json').dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

for (const platform of ['android', 'ios']) {
  const missing = libraries.filter(name => !linked[name]?.platforms[platform]);
  if (missing.length > 0) {
    console.error(`Not linked on ${platform}: ${missing.join(', ')}.`);
    process.exitCode = 1;
  } else {
    console.log(`All ${libraries.length} native libraries are linked on ${platform}.`);
  }
}
