// A `drills` record stores its diagram as "white 600 1030;red 2950 889", or null. The rules can
// validate a string with one pattern, whereas they cannot iterate over a list.

export function serializeBalls(balls) {
  const entries = balls.map(({ color, x, y }) => `${color} ${Math.round(x)} ${Math.round(y)}`);
  return entries.join(';') || null;
}

export function parseBalls(text) {
  return (text?.split(';') ?? []).map((entry) => {
    const [color, x, y] = entry.split(' ');
    return { color, x: Number(x), y: Number(y) };
  });
}
