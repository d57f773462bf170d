// Training spends nearly all of its time here, hence indexed loops instead of callbacks.

export function calculateDotProduct(first: Float64Array, second: Float64Array): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index += 1) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

export function addScaledInPlace(target: Float64Array, addend: Float64Array, factor: number): void {
  const { length } = target;
  for (let index = 0; index < length; index += 1) {
    target[index] = (target[index] ?? 0) + factor * (addend[index] ?? 0);
  }
}

export function addScaled(
  vector: Float64Array,
  addend: Float64Array,
  factor: number,
): Float64Array {
  const result = vector.slice();
  addScaledInPlace(result, addend, factor);
  return result;
}
