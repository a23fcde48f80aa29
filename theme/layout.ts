/** Horizontal page padding in points. Equals the `px-5` class. */
export const GUTTER = 20;

/** Width in points at which forms, detail screens and sheets stop growing on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

export const TAB_BAR_HEIGHT = 64;
