/** A seeded pseudorandom generator (Mulberry32). One seed always gives the same sequence. */
export class Random {
  constructor(private state: number) {}

  /** Uniform in `[min, max)`. */
  nextFloat(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  /** Uniform in `[min, max]`. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  nextGaussian(mean = 0, standardDeviation = 1): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.nextFloat()));
    return mean + standardDeviation * radius * Math.cos(2 * Math.PI * this.nextFloat());
  }

  pickItem<T>(items: readonly T[]): T {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty.');
    return item;
  }
}
