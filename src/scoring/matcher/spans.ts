interface Span {
  from: number;
  to: number;
}

export function containsStrictly(outer: Span, inner: Span): boolean {
  return outer.from <= inner.from && outer.to >= inner.to && outer.to - outer.from > inner.to - inner.from;
}

/** Sorts `hits` by position and drops each one that lies inside a longer one. */
export function keepLongestHits<Hit extends Span>(hits: readonly Hit[]): Hit[] {
  let furthestHit: Hit | undefined;
  return [...hits]
    .sort((left, right) => left.from - right.from || right.to - left.to)
    .filter((hit) => {
      if (furthestHit && containsStrictly(furthestHit, hit)) return false;
      furthestHit = hit;
      return true;
    });
}
