export { findHeader, HEADER_SEARCH_ROWS } from './columns.js';
export * from './fields.js';
export { planImport } from './planImport.js';
export { readRecords } from './records.js';
