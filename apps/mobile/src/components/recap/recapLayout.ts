/** Below the tablet breakpoint, because the pane beside the Games list is narrower than the screen. */
export const RECAP_TWO_COLUMN_MIN_WIDTH = 640;
