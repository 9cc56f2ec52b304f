/** What stands between two parts of a MultiLineString, from the last number to the next. */
const BETWEEN_PARTS = ']],[[';

/**
 * The feed cuts a line at every junction, and a name is only drawn along a part that is long enough
 * for it. This joins each part to the one before where they touch. It works on the GeoJSON's text,
 * since parsing megabytes of positions would hold the JavaScript thread.
 */
export function joinTouchingParts(lines: string): string {
  const pieces = lines.split(BETWEEN_PARTS);
  const joined = pieces.map((piece, index) => {
    if (index === 0) return piece;
    const before = pieces[index - 1];
    const lastPosition = before.slice(before.lastIndexOf('[') + 1);
    const touches = piece.startsWith(`${lastPosition}]`);
    return touches ? piece.slice(lastPosition.length) : BETWEEN_PARTS + piece;
  });
  return joined.join('');
}
