import type Pbf from 'pbf';
import type { Notice, Period, Selector } from '../../transit/live/notice';
import type { Pacer } from '../../transit/Pacer';
import { readInstant, readMessage, readText } from './fields';
import { readFeedMessage } from './readFeedMessage';
import { severityOf, type SeverityClues } from './severity';

const ALERT_FIELD = 5;
const MTA_EXTENSION_FIELD = 1001;

interface Alert extends SeverityClues, Pick<Notice, 'header' | 'body' | 'selectors'> {
  active: Period[];
  communication: Period[];
  impact: Period[];
}

interface Translation {
  language: string;
  /** Only the chosen language is turned into text. */
  textStart: number | null;
}

export async function readAlerts(bytes: Uint8Array, pacer: Pacer): Promise<Notice[]> {
  return (await readFeedMessage(bytes, ALERT_FIELD, readAlert, pacer)).entities;
}

function readAlert(pbf: Pbf, id: string): Notice {
  const alert = readMessage<Alert>(pbf, readAlertField, {
    header: '',
    body: '',
    selectors: [],
    active: [],
    communication: [],
    impact: [],
    level: 0,
    effect: 0,
    mtaRank: 0,
  });
  return {
    id,
    header: alert.header,
    body: alert.body,
    severity: severityOf(alert),
    shownDuring: alert.communication.length > 0 ? alert.communication : alert.active,
    appliesDuring: alert.impact,
    // A selector with nothing that we know in it would stand for every line.
    selectors: alert.selectors.filter(selector =>
      Object.values(selector).some(value => value !== undefined),
    ),
  };
}

function readAlertField(field: number, alert: Alert, pbf: Pbf): void {
  if (field === 1) {
    alert.active.push(readPeriod(pbf));
  } else if (field === 2) {
    alert.communication.push(readPeriod(pbf));
  } else if (field === 3) {
    alert.impact.push(readPeriod(pbf));
  } else if (field === 5) {
    const selector: Selector = {};
    readMessage(pbf, readSelectorField, { selector, alert });
    alert.selectors.push(selector);
  } else if (field === 7) {
    alert.effect = pbf.readVarint();
  } else if (field === 10) {
    alert.header = readTranslated(pbf);
  } else if (field === 11) {
    alert.body = readTranslated(pbf);
  } else if (field === 14) {
    alert.level = pbf.readVarint();
  }
}

function readPeriod(pbf: Pbf): Period {
  return readMessage(pbf, readPeriodField, { from: null, to: null });
}

function readPeriodField(field: number, period: Period, pbf: Pbf): void {
  if (field === 1) {
    period.from = readInstant(pbf);
  } else if (field === 2) {
    period.to = readInstant(pbf);
  }
}

function readSelectorField(
  field: number,
  { selector, alert }: { selector: Selector; alert: Alert },
  pbf: Pbf,
): void {
  if (field === 1) {
    selector.agencyId = readId(pbf);
  } else if (field === 2) {
    selector.routeId ??= readId(pbf);
  } else if (field === 3) {
    selector.routeType = pbf.readVarint();
  } else if (field === 4) {
    readMessage(pbf, readTripField, selector);
  } else if (field === 5) {
    selector.stopId = readId(pbf);
  } else if (field === MTA_EXTENSION_FIELD) {
    readMessage(pbf, readMtaField, alert);
  }
}

function readTripField(field: number, selector: Selector, pbf: Pbf): void {
  if (field === 1) {
    selector.tripId = readId(pbf);
  } else if (field === 5) {
    selector.routeId ??= readId(pbf);
  }
}

function readId(pbf: Pbf): string | undefined {
  return readText(pbf) || undefined;
}

/** The rank ends a text like `MTASBWY:C:26`. */
function readMtaField(field: number, alert: Alert, pbf: Pbf): void {
  if (field === 1) {
    alert.mtaRank = Math.max(alert.mtaRank, Number(readText(pbf).split(':').pop()) || 0);
  }
}

function readTranslated(pbf: Pbf): string {
  const translations = readMessage<Translation[]>(pbf, collectTranslation, []);
  const chosen =
    translations.find(({ language }) => language === 'en') ??
    translations.find(({ language }) => language.startsWith('en-')) ??
    translations.find(({ language }) => language === '') ??
    translations[0];
  return chosen?.textStart ? readTextAt(pbf, chosen.textStart) : '';
}

function readTextAt(pbf: Pbf, start: number): string {
  const resumeAt = pbf.pos;
  pbf.pos = start;
  const text = readText(pbf);
  pbf.pos = resumeAt;
  return text;
}

function collectTranslation(field: number, translations: Translation[], pbf: Pbf): void {
  if (field === 1) {
    translations.push(readMessage(pbf, readTranslationField, { language: '', textStart: null }));
  }
}

function readTranslationField(field: number, translation: Translation, pbf: Pbf): void {
  if (field === 1) {
    translation.textStart = pbf.pos;
  } else if (field === 2) {
    translation.language = readText(pbf).toLowerCase();
  }
}
