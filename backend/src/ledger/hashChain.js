import { hash } from 'node:crypto';
import { ROW_FIELDS } from '../models/transactions.js';

/**
 * SHA-256, in hex, of a JSON array: the compartment's previous hash ('' for its first row), then the
 * row's fields. It covers ids rather than names or lot numbers, which can be erased or mended.
 */
export const hashRow = (previous, row) =>
  hash('sha256', JSON.stringify([previous, ...ROW_FIELDS.map((field) => row[field])]));
