import type { AppConfig } from '../../services/AppConfig';
import type { HttpRequest } from '../../services/Http';
import type { LiveSource } from '../../transit/region/liveSource';

const FEED_TIMEOUT_SECONDS = 8;

/** The largest that we know of, Berlin's, is about 6 MB. */
const MAX_FEED_BYTES = 25_000_000;

const MTA_FEEDS = 'https://api-endpoint.mta.info/Dataservice/mtagtfsfeeds/';

interface KeyRule {
  origin: string;
  sentAs: 'query' | 'header';
  name: string;
  isOptional?: boolean;
}

/** Where each key may go is fixed here, so that no package can send one anywhere else. */
const KEY_RULES: Partial<Record<string, KeyRule>> = {
  FEED_AUCKLAND_KEY: {
    origin: 'https://api.at.govt.nz',
    sentAs: 'header',
    name: 'Ocp-Apim-Subscription-Key',
  },
  FEED_LTA_KEY: {
    origin: 'https://datamall2.mytransport.sg',
    sentAs: 'header',
    name: 'AccountKey',
  },
  FEED_MTS_KEY: { origin: 'https://realtime.sdmts.com', sentAs: 'query', name: 'key' },
  FEED_TFL_KEY: {
    origin: 'https://api.tfl.gov.uk',
    sentAs: 'query',
    name: 'app_key',
    isOptional: true,
  },
};

/** Null for a source that this build must not call. */
export function feedRequest(
  source: LiveSource,
  settings: AppConfig['feedSettings'],
  path = '',
): HttpRequest | null {
  const url = throughMirror(source.url + path, settings.FEED_MTA_MIRROR_URL);
  if (!url?.startsWith('https://')) {
    return null;
  }
  const request = {
    url,
    headers: source.headers,
    timeoutSeconds: source.timeoutSeconds ?? FEED_TIMEOUT_SECONDS,
    maxBytes: MAX_FEED_BYTES,
  };
  return source.key ? withKey(request, KEY_RULES[source.key], settings[source.key]) : request;
}

/** The MTA's terms forbid a distributed app to call it, so its feeds need an address to be set. */
function throughMirror(url: string, mirror: string | undefined): string | null {
  if (!url.startsWith(MTA_FEEDS)) {
    return url;
  }
  return mirror ? `${mirror.replace(/\/$/, '')}/${url.slice(MTA_FEEDS.length)}` : null;
}

function withKey(
  request: HttpRequest,
  rule: KeyRule | undefined,
  key: string | undefined,
): HttpRequest | null {
  if (!rule || !request.url.startsWith(`${rule.origin}/`)) {
    return null;
  }
  if (!key) {
    return rule.isOptional ? request : null;
  }
  if (rule.sentAs === 'header') {
    return { ...request, headers: { ...request.headers, [rule.name]: key } };
  }
  const separator = request.url.includes('?') ? '&' : '?';
  return { ...request, url: `${request.url}${separator}${rule.name}=${encodeURIComponent(key)}` };
}
