export default async function call({ href, name, args }) {
  try {
    return { value: await (await import(href))[name](...args) };
  } catch (error) {
    // An error loses its class and fields on the way between threads.
    if (error.name === 'Refusal') return { refusal: { ...error, message: error.message } };
    throw error;
  }
}
