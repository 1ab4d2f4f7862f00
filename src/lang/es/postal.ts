import type { postal as english } from '../en/postal';

export const postal: typeof english = {};
