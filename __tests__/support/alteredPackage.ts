import initSqlJs from 'sql.js';
import { checksum } from '../../tools/package/checksum';

/** A city's package after some SQL, listed with the right checksum, as a bad upload would be. */
export async function alteredPackage(city, sql) {
  const built = await city.build();
  const database = new (await initSqlJs()).Database(built.bytes.slice());
  database.run(sql);
  const bytes = database.export();
  const sha256 = checksum(bytes);
  const packageVersion = `${built.entry.firstDay}-${sha256.slice(0, 8)}`;
  return { bytes, entry: { ...built.entry, sha256, packageVersion } };
}
