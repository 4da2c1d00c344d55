/** Async-storage's interface, for what must not outlive the page. */
export function memoryStorage() {
  const items = new Map();
  return {
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, text) => void items.set(name, text),
    removeItem: async (name) => void items.delete(name),
    getAllKeys: async () => [...items.keys()],
  };
}
