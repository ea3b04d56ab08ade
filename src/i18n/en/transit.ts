export const transit = {};
