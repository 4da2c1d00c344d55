export const countsScreens = {};
