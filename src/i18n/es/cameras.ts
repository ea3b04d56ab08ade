import type { cameras as english } from '../en/cameras';

export const cameras: typeof english = {};
