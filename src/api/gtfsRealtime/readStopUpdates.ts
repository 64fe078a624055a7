import type Pbf from 'pbf';
import type { StopEvent, StopUpdate } from '../../transit/live/tripUpdate';
import { readDelay, readInstant, readMessage, readText, type FieldReader } from './fields';

const RELATIONSHIPS: Partial<Record<number, StopUpdate['relationship']>> = {
  1: 'skipped',
  2: 'noData',
};

// A key is 8 times a field's number, plus 2 for a text.
const SEQUENCE_KEY = 8 * 1;
const STOP_ID_KEY = 8 * 4 + 2;
const RELATIONSHIP_KEY = 8 * 5;

const MTA_RAILROAD_EXTENSION = 1005;

type Details = Pick<StopUpdate, 'arrival' | 'departure' | 'assignedStopId' | 'track'>;

/** Most of a train's stops are nowhere near the rider, so their details are decoded on first use. */
class EncodedStopUpdate implements StopUpdate {
  stopId = '';
  sequence: number | null = null;
  relationship: StopUpdate['relationship'] = 'scheduled';
  private decoded: Details | null = null;

  constructor(
    private readonly pbf: Pbf,
    private readonly start: number,
  ) {}

  get arrival(): StopEvent | null {
    return this.details().arrival;
  }

  get departure(): StopEvent | null {
    return this.details().departure;
  }

  get assignedStopId(): string {
    return this.details().assignedStopId;
  }

  get track(): string {
    return this.details().track;
  }

  private details(): Details {
    return (this.decoded ??= readLater(this.pbf, this.start, readDetail, noDetails));
  }
}

export function readStopUpdates(pbf: Pbf, tripUpdateStart: number): StopUpdate[] {
  return readLater(pbf, tripUpdateStart, collectStopUpdate, () => []);
}

/** Damage that shows only now costs one message its predictions, and leaves the others alone. */
function readLater<T>(pbf: Pbf, start: number, readField: FieldReader<T>, empty: () => T): T {
  pbf.pos = start;
  try {
    return readMessage(pbf, readField, empty());
  } catch {
    return empty();
  }
}

function collectStopUpdate(field: number, updates: StopUpdate[], pbf: Pbf): void {
  if (field === 2) {
    updates.push(readStopUpdate(pbf));
  }
}

/** A refresh reads ten thousand of these, so this does without a callback for each field. */
function readStopUpdate(pbf: Pbf): StopUpdate {
  const update = new EncodedStopUpdate(pbf, pbf.pos);
  const end = Math.min(pbf.readVarint() + pbf.pos, pbf.length);
  while (pbf.pos < end) {
    const key = pbf.readVarint();
    if (key === STOP_ID_KEY) {
      update.stopId = readText(pbf);
    } else if (key === SEQUENCE_KEY) {
      update.sequence = pbf.readVarint();
    } else if (key === RELATIONSHIP_KEY) {
      update.relationship = RELATIONSHIPS[pbf.readVarint()] ?? 'scheduled';
    } else {
      pbf.skip(key);
    }
  }
  return update;
}

function noDetails(): Details {
  return { arrival: null, departure: null, assignedStopId: '', track: '' };
}

function readDetail(field: number, details: Details, pbf: Pbf): void {
  if (field === 2) {
    details.arrival = readMessage(pbf, readEventField, { time: null, delay: null });
  } else if (field === 3) {
    details.departure = readMessage(pbf, readEventField, { time: null, delay: null });
  } else if (field === 6) {
    details.assignedStopId = readFirstText(pbf);
  } else if (field === MTA_RAILROAD_EXTENSION) {
    details.track = readFirstText(pbf);
  }
}

function readEventField(field: number, event: StopEvent, pbf: Pbf): void {
  if (field === 1) {
    event.delay = readDelay(pbf);
  } else if (field === 2) {
    event.time = readInstant(pbf);
  }
}

/** Field 1 of a message whose other fields are of no use. */
function readFirstText(pbf: Pbf): string {
  const readField = (field: number, found: { text: string }): void => {
    if (field === 1) {
      found.text = readText(pbf);
    }
  };
  return readMessage(pbf, readField, { text: '' }).text;
}
