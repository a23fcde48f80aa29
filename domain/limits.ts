export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_MAJOR_UNITS = 99_999_999;
export const MAX_PHOTOS_PER_PIECE = 100;
export const MAX_BATCH_SIZE = 500;
