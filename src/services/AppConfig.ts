/** The build's settings, from `.env`. */
export interface AppConfig {
  /** The folder that holds `catalog.json`, with no final slash. Empty when it was not set. */
  packageHostUrl: string;
  /** The non-empty settings whose names start with `FEED_`: operators' keys and mirrors. */
  feedSettings: Readonly<Record<string, string>>;
}
