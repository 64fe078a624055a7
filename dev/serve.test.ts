import { scratchFolder, startCommand } from '../tools/__tests__/support';

const folder = scratchFolder();

const serve = (...options) => startCommand('dev/serve.ts', ...options).ending;
const refusal = advice => ({ status: 1, output: '', errors: [expect.stringContaining(advice)] });

test.each(['abc', '65536'])('port %s is refused in one line', async port => {
  expect(await serve('--port', port)).toEqual(refusal('Expected a number from 1 to 65535'));
});

test('a misspelt packages folder is refused in one line', async () => {
  expect(await serve('--packages', folder.path('lost'))).toEqual(refusal('no such folder'));
});

test('a damaged catalogue is refused before the preview starts', async () => {
  folder.write('catalog.json', '{"regions": [');
  expect(await serve('--packages', folder.path())).toEqual(refusal('cannot be read as JSON'));
});
