import { keepPreviousData } from '@tanstack/react-query';
import { usePagedRead, useRead, useWrite } from './api';
import { useWard } from './session';

// A `book` is `{ compartmentId, itemId? }`. With no item it is the register of what the compartment holds now.
export const registerPath = (book, part = '') => `/compartments/${book.compartmentId}/register${part}`;

export const useRegisters = () => useRead(`/wards/${useWard().id}/registers`);

export const useRegister = (book) => useRead(registerPath(book), { item_id: book.itemId });

export const useRegisterLines = (book, params) => usePagedRead(registerPath(book, '/lines'), params);

/** The `patients` or `people` who appear in a register. */
export const useRegisterNames = (book, list, params) =>
  usePagedRead(registerPath(book, `/${list}`), params, { placeholderData: keepPreviousData });

export const useWholeCheck = (book, options) =>
  useWrite((api) => api.post(registerPath(book, '/verify')), options);
