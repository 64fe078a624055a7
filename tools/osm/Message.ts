import Pbf from 'pbf';
import { checkLength } from '../../src/api/gtfsRealtime/fields';

/** A protocol buffer message, whose fields are read by their numbers. */
export class Message {
  /** The number of each field in turn, and where its value starts. */
  private readonly fields: { field: number; start: number }[] = [];

  static of(bytes: Uint8Array): Message {
    return new Message(new Pbf(bytes), bytes.length);
  }

  private constructor(
    private readonly pbf: Pbf,
    end: number,
  ) {
    pbf.readFields((field, fields) => fields.push({ field, start: pbf.pos }), this.fields, end);
    checkLength(pbf.pos === end);
  }

  number(field: number): number | undefined {
    return this.each(field, pbf => pbf.readVarint(true))[0];
  }

  signed(field: number): number {
    return this.each(field, pbf => pbf.readSVarint())[0] ?? 0;
  }

  bytes(field: number): Uint8Array[] {
    return this.each(field, pbf => pbf.readBytes());
  }

  texts(field: number): string[] {
    return this.each(field, pbf => pbf.readString());
  }

  messages(field: number): Message[] {
    return this.each(field, pbf => new Message(pbf, readEnd(pbf)));
  }

  numbers(field: number): number[] {
    return this.packed(field, pbf => pbf.readVarint());
  }

  /** A list that is stored as the steps from each number to the next. */
  deltas(field: number): number[] {
    let sum = 0;
    return this.packed(field, pbf => (sum += pbf.readSVarint()));
  }

  private packed(field: number, read: (pbf: Pbf) => number): number[] {
    const values: number[] = [];
    this.each(field, pbf => {
      const end = readEnd(pbf);
      while (pbf.pos < end) {
        values.push(read(pbf));
      }
    });
    return values;
  }

  private each<T>(wanted: number, read: (pbf: Pbf) => T): T[] {
    const values: T[] = [];
    for (const { field, start } of this.fields) {
      if (field === wanted) {
        this.pbf.pos = start;
        values.push(read(this.pbf));
      }
    }
    return values;
  }
}

function readEnd(pbf: Pbf): number {
  const end = pbf.readVarint() + pbf.pos;
  checkLength(end <= pbf.length);
  return end;
}
