export const dangerousGoods = {};
