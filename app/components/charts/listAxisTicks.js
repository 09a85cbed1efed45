import { range } from 'd3-array';

// d3's steps of 1, 2 and 5 can leave almost half of a two-interval chart empty.
const STEP_MULTIPLES = [1, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns round, evenly spaced values that enclose `[low, high]` in about `intervalCount` steps. */
export function listAxisTicks([low, high], intervalCount) {
  if (low === high) return [low];
  const minStep = (high - low) / intervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep);
  return range(Math.floor(low / step), Math.ceil(high / step) + 1).map((index) => index * step);
}
