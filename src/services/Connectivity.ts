/** `unmetered` is Wi-Fi or a cable; `metered` is mobile data, a hotspot or Low Data Mode. */
export type Connection = 'offline' | 'metered' | 'unmetered';

export interface Connectivity {
  current(): Promise<Connection>;
  /** Calls the listener on each change. Returns the function that stops it. */
  subscribe(listener: (connection: Connection) => void): () => void;
}
