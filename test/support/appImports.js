/** A module hook that lets Node follow the app's imports, which leave out the extension for Metro's sake. */
export function resolve(specifier, context, next) {
  const inApp = specifier.startsWith('.') && context.parentURL?.includes('/frontend/src/');
  return next(inApp ? `${specifier}.js` : specifier, context);
}
