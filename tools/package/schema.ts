/** Plain SQL that Android 7's SQLite 3.9 can read. Lists are JSON, which Hermes parses natively. */
export const PACKAGE_SCHEMA = `
  CREATE TABLE meta (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE stations (
    idx INTEGER PRIMARY KEY, name TEXT NOT NULL, other_names TEXT NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL, routes TEXT NOT NULL, departing_modes TEXT NOT NULL
  );
  CREATE TABLE stops (
    idx INTEGER PRIMARY KEY, id TEXT NOT NULL, station INTEGER NOT NULL, own_name TEXT,
    lat REAL NOT NULL, lon REAL NOT NULL, platform TEXT, parent_id TEXT, patterns TEXT NOT NULL
  );
  CREATE INDEX stops_by_station ON stops (station);
  CREATE INDEX stops_by_lat ON stops (lat);
  CREATE TABLE patterns (
    idx INTEGER PRIMARY KEY, route INTEGER NOT NULL, direction INTEGER, first_trip INTEGER NOT NULL,
    longest_seconds INTEGER NOT NULL, profile_count INTEGER NOT NULL, variants TEXT NOT NULL,
    booked_calls TEXT NOT NULL, joins TEXT NOT NULL, data BLOB NOT NULL,
    arrivals BLOB NOT NULL, departures BLOB
  );
  CREATE TABLE trip_names (idx INTEGER PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE shapes (idx INTEGER PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE transfer_rules (from_stop INTEGER NOT NULL, to_stop INTEGER NOT NULL, min_seconds INTEGER);
  CREATE TABLE street_tiles (idx INTEGER PRIMARY KEY, names TEXT NOT NULL, data BLOB NOT NULL);
  CREATE TABLE map_tiles (
    idx INTEGER PRIMARY KEY, x INTEGER NOT NULL, y INTEGER NOT NULL, data BLOB NOT NULL
  );
  CREATE TABLE blobs (
    name TEXT NOT NULL, start INTEGER NOT NULL, data BLOB NOT NULL, PRIMARY KEY (name, start)
  );
`;
