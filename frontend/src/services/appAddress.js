import { createURL } from 'expo-linking';

export const pageOrigin = () => null;

export const signInRedirect = () => createURL('signed-in');
