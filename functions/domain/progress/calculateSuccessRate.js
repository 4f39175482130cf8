/**
 * Returns the pooled percentage of a list of `{ attempts, successes }`, rounded half up to one
 * decimal, or null when there are no attempts.
 */
export function calculateSuccessRate(results) {
  let attempts = 0;
  let successes = 0;
  for (const result of results) {
    attempts += result.attempts;
    successes += result.successes;
  }
  // Multiplying before dividing keeps exact halves exact in floating point.
  return attempts === 0 ? null : Math.round((successes * 1000) / attempts) / 10;
}
