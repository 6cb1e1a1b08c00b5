export const menuEditor = {};
