/** Adds a local file (`{ uri, name, type }`) to a form. React Native reads it from its address as it sends. */
export const appendFile = async (form, file) => form.append('file', file);
