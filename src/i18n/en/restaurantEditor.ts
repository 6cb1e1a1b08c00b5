export const restaurantEditor = {};
