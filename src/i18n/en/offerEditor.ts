export const offerEditor = {};
