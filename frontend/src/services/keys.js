/** A phone sends hardware keys only to a focused field, so there are none to watch outside one. */
export const watchKeys = () => () => {};
