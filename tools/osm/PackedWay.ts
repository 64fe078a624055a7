import Pbf from 'pbf';
import { toUnits, UNITS_PER_DEGREE } from './NodeTable';
import type { OsmWay, Tags, WayNode } from './types';

export interface PlacedWay {
  id: number;
  tags: Tags;
  /** Null for a node that the extract lacks. */
  nodes: (WayNode | null)[];
}

/** For each node: whether the extract holds it, then the steps from the last one's id and position. */
export function writeNodes(pbf: Pbf, nodes: PlacedWay['nodes']): void {
  let last = { id: 0, lat: 0, lon: 0 };
  for (const node of nodes) {
    pbf.writeBoolean(node !== null);
    if (node) {
      pbf.writeSVarint(node.id - last.id);
      pbf.writeSVarint(toUnits(node.lat) - toUnits(last.lat));
      pbf.writeSVarint(toUnits(node.lon) - toUnits(last.lon));
      last = node;
    }
  }
}

/** A way that holds its nodes as `writeNodes` wrote them, in about 8 bytes each. */
export class PackedWay implements OsmWay {
  static of({ id, tags, nodes }: PlacedWay): PackedWay {
    const pbf = new Pbf();
    writeNodes(pbf, nodes);
    return new PackedWay(id, tags, pbf.finish());
  }

  constructor(
    readonly id: number,
    readonly tags: Tags,
    private readonly bytes: Uint8Array,
  ) {}

  nodes(): WayNode[] {
    const [first = [], ...others] = this.stretches();
    return first.concat(...others);
  }

  stretches(): WayNode[][] {
    const pbf = new Pbf(this.bytes);
    let stretch: WayNode[] = [];
    const stretches = [stretch];
    for (let id = 0, lat = 0, lon = 0; pbf.pos < pbf.length;) {
      if (pbf.readBoolean()) {
        id += pbf.readSVarint();
        lat += pbf.readSVarint();
        lon += pbf.readSVarint();
        stretch.push({ id, lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE });
      } else {
        stretch = [];
        stretches.push(stretch);
      }
    }
    return stretches.filter(nodes => nodes.length > 0);
  }
}
