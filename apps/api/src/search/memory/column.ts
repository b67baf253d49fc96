/**
 * A number for each row, side by side in memory and off the heap. A walk over a column misses the
 * processor's cache far less than one over objects. A row that was never set holds 0.
 */
export class Column {
  private values: Float64Array | Int32Array;

  /** Counts and row numbers take half the room in an `Int32Array`. */
  constructor(private readonly Kind: typeof Float64Array | typeof Int32Array = Float64Array) {
    this.values = new Kind(0);
  }

  get(row: number): number {
    return row < this.values.length ? (this.values[row] as number) : 0;
  }

  set(row: number, value: number): void {
    if (row >= this.values.length) {
      const longer = new this.Kind(2 * row + 1024);
      longer.set(this.values);
      this.values = longer;
    }
    this.values[row] = value;
  }
}

/** Numbers the values that many rows have, so that a column can hold them. */
export class Numbering<Value extends string | unknown[]> {
  readonly values: Value[] = [];
  private readonly numbers = new Map<string, number>();

  find(value: Value): number | undefined {
    return this.numbers.get(String(value));
  }

  numberOf(value: Value): number {
    const number = this.find(value) ?? this.values.push(value) - 1;
    this.numbers.set(String(value), number);
    return number;
  }
}
