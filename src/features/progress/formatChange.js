/** Returns "+6.4" or "−6.4" (with U+2212), given the formatter of the unsigned number. */
export function formatChange(change, formatNumber) {
  return `${change < 0 ? '−' : '+'}${formatNumber(Math.abs(change))}`;
}

export function getChangeColor(change) {
  if (change === 0) {
    return 'textSecondary';
  }
  return change > 0 ? 'success' : 'warning';
}
