import * as f from './fields.js';

export const pageQuerySchema = f.paged({});

export const searchQuerySchema = f.paged({ q: f.text() });
