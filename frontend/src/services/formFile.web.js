/** Adds a local file (`{ uri, name }`) to a form. */
export const appendFile = async (form, { uri, name }) =>
  form.append('file', await (await fetch(uri)).blob(), name);
