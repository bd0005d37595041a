type PackedNumbers = Int32Array | Float64Array;

/** A typed array that grows, for the millions of numbers that would not fit the JavaScript heap. */
export class NumberList<Values extends PackedNumbers> {
  /** Valid below `length`, and replaced as the list grows. */
  values: Values;
  length = 0;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(256);
  }

  push(value: number): void {
    if (this.length === this.values.length) this.grow(this.length + 1);
    this.values[this.length++] = value;
  }

  /** Makes room for so many more values, and returns the index of the first. */
  extend(count: number): number {
    const start = this.length;
    this.length += count;
    if (this.length > this.values.length) this.grow(this.length);
    return start;
  }

  toArray(): Values {
    return this.values.slice(0, this.length) as Values;
  }

  private grow(needed: number): void {
    const larger = new this.ArrayType(Math.ceil(needed * 1.5));
    larger.set(this.values);
    this.values = larger;
  }
}

export type IntList = NumberList<Int32Array>;

export function intList(): IntList {
  return new NumberList<Int32Array>(Int32Array);
}
