import { strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { CATALOG_FILE, packageFileName } from '../../src/api/catalog';
import { HttpError } from '../../src/services/Http';
import { checksum } from '../../tools/package/checksum';

/** The dev stand-ins on storage that a test can look into. `hosted` is what the file host has. */
export async function createPhone({ hosted, now, utcOffset = 0 }) {
  const phone = { hosted, now, disk: new Map(), records: new Map() };

  const fileHost = async name => {
    if (name === CATALOG_FILE) {
      return strToU8(JSON.stringify({ regions: phone.hosted.map(({ entry }) => entry) }));
    }
    const built = phone.hosted.find(({ entry }) => packageFileName(entry) === name);
    return built?.bytes ?? Promise.reject(new HttpError('refused'));
  };

  const standIns = createStandIns({
    clock: { now: () => phone.now, utcOffset: () => utcOffset },
    keyValues: {
      get: async key => phone.records.get(key) ?? null,
      set: async (key, value) => void phone.records.set(key, value),
      clear: async () => phone.records.clear(),
    },
    sqlJs: await initSqlJs(),
    disk: phone.disk,
    fileHost,
    sha256: checksum,
  });
  return Object.assign(phone, standIns);
}

/** Makes the next call of a method wait until the test lets it `proceed` or `fail`. */
export function holdNext(service, method) {
  const original = service[method];
  const held = {};
  held.reached = new Promise(onReached => {
    service[method] = (...args) => {
      service[method] = original;
      onReached(args);
      return new Promise((resolve, reject) => {
        held.proceed = () => resolve(original.apply(service, args));
        held.fail = reject;
      });
    };
  });
  return held;
}

/** Adds `phone.reads`: a mock that sees each SQL query, and can make it fail by throwing. */
export function watchReads(phone) {
  const onRead = jest.fn();
  const { open } = phone.databases;
  phone.databases.open = async path => {
    const database = await open(path);
    const select = async (...query) => {
      onRead(...query);
      return database.select(...query);
    };
    return { ...database, select };
  };
  phone.reads = onRead;
}
