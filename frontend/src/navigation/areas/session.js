export const sessionScreens = {};
