import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { program } from 'commander';
import { range } from 'es-toolkit/math';
import type { Bounds } from '../../src/transit/geo';
import { InputError } from '../../tools/cli/InputError';
import { runCommand } from '../../tools/cli/runCommand';
import type { Block } from '../../tools/osm/Block';
import { readParts } from '../../tools/osm/fileBlocks';
import { writePbf, type PbfBlock } from './writePbf';

/** More than any real id. */
const IDS_PER_COPY = 1e11;

interface Shift {
  id: number;
  lat: number;
  lon: number;
}

program
  .description('Makes a large extract for timing the builder, by laying copies of one around it.')
  .argument('<extract>')
  .argument('<copies>', 'how many, the first in its own place', Number)
  .argument('<output>')
  .action((extract: string, copies: number, output: string) =>
    runCommand(async () => {
      const blocks: Block[] = [];
      let bounds: Bounds | null = null;
      for await (const part of readParts({
        name: extract,
        open: () => createReadStream(extract),
      })) {
        if ('block' in part) {
          blocks.push(part.block);
        } else {
          bounds = part.bounds;
        }
      }
      if (!bounds) {
        throw new InputError(extract, 'does not state its box');
      }
      await writeFile(output, writePbf(repeated(blocks, shiftsFor(copies, bounds))));
    }),
  )
  .parse();

function shiftsFor(copies: number, { south, west, north, east }: Bounds): Shift[] {
  const steps = range(-copies, copies + 1);
  return steps
    .flatMap(row =>
      steps.map(column => ({ lat: row * (north - south), lon: column * (east - west) })),
    )
    .sort((a, b) => Math.hypot(a.lat, a.lon) - Math.hypot(b.lat, b.lon))
    .slice(0, copies)
    .map((shift, copy) => ({ ...shift, id: copy * IDS_PER_COPY }));
}

function* repeated(blocks: readonly Block[], shifts: readonly Shift[]): Iterable<PbfBlock> {
  for (const block of blocks) {
    const [nodes, ways, relations] = [block.nodes(), block.ways(), block.relations()];
    for (const shift of shifts) {
      const renumbered = <T extends { id: number }>(item: T): T => ({
        ...item,
        id: item.id + shift.id,
      });
      if (nodes.length > 0) {
        yield {
          nodes: nodes.map(node =>
            renumbered({ ...node, lat: node.lat + shift.lat, lon: node.lon + shift.lon }),
          ),
        };
      }
      if (ways.length > 0) {
        yield {
          ways: ways.map(way =>
            renumbered({ ...way, nodeIds: way.nodeIds.map(id => id + shift.id) }),
          ),
        };
      }
      if (relations.length > 0) {
        yield {
          relations: relations.map(each =>
            renumbered({ ...each, members: each.members.map(renumbered) }),
          ),
        };
      }
    }
  }
}
