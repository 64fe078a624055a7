import { buildFeeds, scratchFolder, startCommand } from './__tests__/support';
import { savePackage } from './region/packageFolder';

const folder = scratchFolder();
const SEARCH = '{"ask": "search", "text": "nowhere"}\n';

async function startAsking() {
  await savePackage(folder.path(), await buildFeeds({ x: {} }));
  return startCommand('tools/askRegion.ts', '--id', 'tiny', '--dir', folder.path());
}

test('a bad request ends the command after the earlier answers, though its input is open', async () => {
  const { child, ending } = await startAsking();
  child.stdin.write(`${SEARCH}{"ask": "search"}\n`);
  expect(await ending).toEqual({
    status: 1,
    output: '{"results":[]}\n',
    errors: [expect.stringMatching(/^Error: line 2: text: /)],
  });
});

test('a reader that stops early, as head does, gets no stack trace', async () => {
  const { child, ending } = await startAsking();
  child.stdout.destroy();
  child.stdin.end(SEARCH.repeat(3));
  expect((await ending).errors).toEqual(['Error: write EPIPE']);
});
