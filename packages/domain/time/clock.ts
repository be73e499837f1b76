export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
};
