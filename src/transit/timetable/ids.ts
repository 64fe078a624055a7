/** Operators' ids collide, so ours are `<feed name>:<GTFS id>`. */
export function qualifiedId(feed: string, gtfsId: string): string {
  return `${feed}:${gtfsId}`;
}

export function feedOf(id: string): string {
  return id.slice(0, id.indexOf(':'));
}

export function gtfsIdOf(id: string): string {
  return id.slice(id.indexOf(':') + 1);
}
