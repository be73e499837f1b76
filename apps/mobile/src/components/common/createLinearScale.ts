type Interval = [start: number, end: number];

/** Returns the function that maps a value in the first interval to a coordinate in the second. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  const slope = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => rangeStart + (value - domainStart) * slope;
}
