// Fails any test during which the app logs a warning or an error.
import { format } from 'node:util';

const messages = [];

for (const level of ['warn', 'error']) console[level] = (...values) => messages.push(format(...values));

afterEach(() => expect(messages.splice(0)).toEqual([]));
