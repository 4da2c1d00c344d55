import { useKeptRead, useRead, useWrite } from './api';

/** Every item, also offline. It is read again after a write to /items or /imports, or after 15 minutes. */
export const useCatalog = () => useKeptRead('catalog');

/** Never from the cache, since a form keeps the values that it opened with. */
export const useItemToEdit = (id) => useRead(id && `/items/${id}`, undefined, { gcTime: 0 });

export const useAddItem = () => useWrite((api, item) => api.post('/items', item));

export const useLinkBarcode = (itemId) =>
  useWrite((api, link) => api.post(`/items/${itemId}/barcodes`, link));
