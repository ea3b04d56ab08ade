import type { transit as english } from '../en/transit';

export const transit: typeof english = {};
