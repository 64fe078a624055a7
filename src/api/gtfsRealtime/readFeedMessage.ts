import Pbf from 'pbf';
import type { Pacer } from '../../transit/Pacer';
import type { Instant } from '../../transit/time/units';
import { checkLength, readInstant, readMessage, readText } from './fields';

// Field numbers in this folder are those of gtfs-realtime.proto.

export interface FeedMessage<Entity> {
  madeAt: Instant | null;
  entities: Entity[];
}

interface Header {
  version: string;
  isDifferential: boolean;
  madeAt: Instant | null;
}

/** Reads the entities that have one kind of content, and passes over the rest. */
export async function readFeedMessage<Entity>(
  bytes: Uint8Array,
  contentField: number,
  readContent: (pbf: Pbf, entityId: string) => Entity,
  pacer: Pacer,
): Promise<FeedMessage<Entity>> {
  const pbf = new Pbf(bytes);
  const header: Header = { version: '', isDifferential: false, madeAt: null };
  const entityStarts: number[] = [];
  pbf.readFields(field => {
    if (field === 1) {
      readMessage(pbf, readHeaderField, header);
    } else if (field === 2) {
      entityStarts.push(pbf.pos);
    }
  }, null);
  checkLength(pbf.pos === pbf.length);
  if (header.version === '' || header.isDifferential) {
    throw new Error('Not a full GTFS-Realtime feed');
  }

  const entities = await pacer.map(entityStarts, start => {
    pbf.pos = start;
    const { id, isDeleted, contentStart } = readEntity(pbf, contentField);
    if (isDeleted || contentStart === 0) {
      return [];
    }
    pbf.pos = contentStart;
    return [readContent(pbf, id)];
  });
  return { madeAt: header.madeAt, entities: entities.flat() };
}

function readHeaderField(field: number, header: Header, pbf: Pbf): void {
  if (field === 1) {
    header.version = readText(pbf);
  } else if (field === 2) {
    header.isDifferential = pbf.readBoolean();
  } else if (field === 3) {
    header.madeAt = readInstant(pbf);
  }
}

function readEntity(
  pbf: Pbf,
  contentField: number,
): { id: string; isDeleted: boolean; contentStart: number } {
  const entity = { id: '', isDeleted: false, contentStart: 0 };
  const readField = (field: number): void => {
    if (field === 1) {
      entity.id = readText(pbf);
    } else if (field === 2) {
      entity.isDeleted = pbf.readBoolean();
    } else if (field === contentField) {
      entity.contentStart = pbf.pos;
    }
  };
  return readMessage(pbf, readField, entity);
}
