export const MAX_TEXT_LENGTH = 2000;
export const MAX_GOODS_LINES = 200;
export const MAX_COMPANIONS = 8;
export const MAX_HAZARD_LABELS = 4;
export const MAX_SIGNATURE_PATH_LENGTH = 30_000;
/** For weights, counts and prices. */
export const MAX_QUANTITY = 1e9;
export const MAX_RECORD_BYTES = 1_000_000;
export const MAX_PDF_BYTES = 5_000_000;
