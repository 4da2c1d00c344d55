export const ivScreens = {};
