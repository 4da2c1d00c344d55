export const pageOrigin = () => location.origin;

export const signInRedirect = () => `${location.origin}/app/signed-in`;
