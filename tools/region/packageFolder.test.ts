import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { packageFileName } from '../../src/api/catalog';
import { buildFeeds, scratchFolder } from '../__tests__/support';
import { loadPackage, prepareFolder, savePackage } from './packageFolder';

const folder = scratchFolder();

const build = (id, time = '08:00') =>
  buildFeeds({ x: { trips: [`Red: A ${time}, B 10:00`] } }, { id });
const catalog = () => JSON.parse(readFileSync(folder.path('catalog.json'), 'utf8'));

async function save(...recipe) {
  const built = await build(...recipe);
  await savePackage(folder.path(), built);
  return built;
}

test('a saved package loads as it was built', async () => {
  const { entry, bytes } = await save('oslo');
  const loaded = await loadPackage(folder.path(), 'oslo');
  expect([loaded.entry, loaded.bytes.equals(bytes)]).toEqual([entry, true]);
});

test("a new version takes the place of the region's last one", async () => {
  await save('oslo');
  const { entry } = await save('oslo', '09:00');
  expect(readdirSync(folder.path())).toEqual(['catalog.json', packageFileName(entry)]);
});

test('saving the same version again keeps its file', async () => {
  await save('oslo');
  const { entry } = await save('oslo');
  expect(readdirSync(folder.path())).toContain(packageFileName(entry));
});

describe('with the last file kept for downloads under way', () => {
  async function publish(...recipe) {
    const built = await build(...recipe);
    await savePackage(folder.path(), built, { keepLastFile: true });
    return packageFileName(built.entry);
  }
  const packageFiles = () => readdirSync(folder.path()).filter(file => file !== 'catalog.json');

  test('a file stays for one more version, then goes', async () => {
    await publish('oslo', '07:00');
    const newest = [await publish('oslo', '08:00'), await publish('oslo', '09:00')];
    expect(packageFiles()).toEqual(newest.sort());
  });

  test('saving the same version again does not use up that turn', async () => {
    const first = await publish('oslo', '07:00');
    await publish('oslo', '08:00');
    await publish('oslo', '08:00');
    expect(packageFiles()).toContain(first);
  });

  test("a region whose id begins with another's keeps its file", async () => {
    const neighbour = await publish('oslo-east');
    await publish('oslo', '07:00');
    await publish('oslo', '08:00');
    expect(packageFiles()).toContain(neighbour);
  });
});

test('other regions stay in the catalogue, even those of a newer format', async () => {
  const newer = { id: 'berlin', formatVersion: 99, parts: ['a', 'b'] };
  folder.write('catalog.json', JSON.stringify({ regions: [newer] }));
  const { entry } = await save('oslo');
  expect(catalog().regions).toEqual([newer, entry]);
});

test('an empty entry in the catalogue does not stop publishing', async () => {
  folder.write('catalog.json', '{"regions": [null]}');
  const { entry } = await save('oslo');
  expect(catalog().regions).toEqual([entry]);
});

test('a package that cannot be written leaves the last one in use', async () => {
  const { entry } = await save('oslo');
  const next = await build('oslo', '09:00');
  mkdirSync(folder.path(packageFileName(next.entry)));
  await expect(savePackage(folder.path(), next)).rejects.toThrow(packageFileName(next.entry));
  expect((await loadPackage(folder.path(), 'oslo')).entry).toEqual(entry);
});

test('a file is refused as the output folder', async () => {
  await expect(prepareFolder(folder.write('notes.txt', ''))).rejects.toThrow(
    'notes.txt: is not a folder',
  );
});

test('a folder with a damaged catalogue is refused', async () => {
  folder.write('catalog.json', '{"regions": [');
  await expect(prepareFolder(folder.path())).rejects.toThrow(
    'catalog.json: cannot be read as JSON',
  );
});

test('asking for a region that was never built says how to build it', async () => {
  await expect(loadPackage(folder.path(), 'oslo')).rejects.toThrow('build one with region:build');
});

test('a package that was only half copied is refused by name', async () => {
  const { entry, bytes } = await save('oslo');
  const file = folder.write(packageFileName(entry), bytes.subarray(0, bytes.length / 2));
  await expect(loadPackage(folder.path(), 'oslo')).rejects.toThrow(`${file}: does not match`);
});
