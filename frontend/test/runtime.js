// Adjusts the globals of Jest's sandbox.
import { MISSING_METHODS, MISSING_STATIC_MEMBERS } from '../hermesGaps';

// A test fails if the app or one of its libraries calls a built-in that Hermes lacks.
for (const [owner, names] of Object.entries(MISSING_STATIC_MEMBERS)) {
  for (const name of names) delete globalThis[owner][name];
}
for (const [owner, names] of Object.entries(MISSING_METHODS)) {
  for (const name of names) delete globalThis[owner].prototype[name];
}

// React's development build captures a stack and reads the time for each element. Jest's 100 stack frames
// and the preset's recording mock of `performance.now` make both slow.
Error.stackTraceLimit = 10;
performance.now = () => Date.now();
