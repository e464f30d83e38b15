// A matrix is a row-major Float64Array of size × size entries.

/** Returns the lower triangular L with L Lᵀ = `matrix`, which must be positive definite. Reads its lower triangle only. */
export function factorizeCholesky(
  matrix: Float64Array,
  size: number,
): Float64Array {
  const factor = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let remainder = matrix[row * size + column]!;
      for (let index = 0; index < column; index++) {
        remainder -=
          factor[row * size + index]! * factor[column * size + index]!;
      }
      factor[row * size + column] =
        row === column
          ? Math.sqrt(remainder)
          : remainder / factor[column * size + column]!;
    }
  }
  return factor;
}

/** Overwrites `vector` with the x that satisfies L Lᵀ x = `vector`, where L is `factor`. */
export function solveInPlace(factor: Float64Array, vector: Float64Array): void {
  const size = vector.length;
  for (let row = 0; row < size; row++) {
    for (let index = 0; index < row; index++) {
      vector[row]! -= factor[row * size + index]! * vector[index]!;
    }
    vector[row]! /= factor[row * size + row]!;
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let index = row + 1; index < size; index++) {
      vector[row]! -= factor[index * size + row]! * vector[index]!;
    }
    vector[row]! /= factor[row * size + row]!;
  }
}

/** Returns the inverse of L Lᵀ, where L is `factor`. */
export function computeInverse(
  factor: Float64Array,
  size: number,
): Float64Array {
  const inverse = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    inverse[row * size + row] = 1;
    solveInPlace(factor, inverse.subarray(row * size, (row + 1) * size));
  }
  return inverse;
}
