export const postal = {};
