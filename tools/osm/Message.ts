import Pbf from 'pbf';

/** A protocol buffer message, whose fields are read by their numbers. */
export class Message {
  private readonly pbf: Pbf;
  /** Where each value of a field starts. */
  private readonly starts: (number[] | undefined)[] = [];

  constructor(bytes: Uint8Array) {
    this.pbf = new Pbf(bytes);
    this.pbf.readFields((field, starts, pbf) => (starts[field] ??= []).push(pbf.pos), this.starts);
    if (this.pbf.pos !== bytes.length) {
      throw new Error('a field runs past the end of its message');
    }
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
    return this.bytes(field).map(bytes => Buffer.from(bytes).toString());
  }

  messages(field: number): Message[] {
    return this.bytes(field).map(bytes => new Message(bytes));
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
    for (const bytes of this.bytes(field)) {
      const pbf = new Pbf(bytes);
      while (pbf.pos < pbf.length) {
        values.push(read(pbf));
      }
    }
    return values;
  }

  private each<T>(field: number, read: (pbf: Pbf) => T): T[] {
    return (this.starts[field] ?? []).map(start => {
      this.pbf.pos = start;
      return read(this.pbf);
    });
  }
}
