/** Signed points with a typographic minus: "−15", "+5", "0". */
export function formatPoints(points: number): string {
  if (points === 0) return '0';
  return `${points < 0 ? '−' : '+'}${Math.abs(points)}`;
}
