import type { dangerousGoods as english } from '../en/dangerousGoods';

export const dangerousGoods: typeof english = {};
