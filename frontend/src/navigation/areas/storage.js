export const storageScreens = {};
