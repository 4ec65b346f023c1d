export const pages = { viewer: 1, workbench: 2 };
export const packs = {};
export const places = {};
export const licences = 3;
