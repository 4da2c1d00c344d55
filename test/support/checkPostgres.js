// Runs before the tests, so that a missing server is one message at the start.
import { runCommand } from '../../backend/src/lib/command.js';
import { administer } from '../../dev/lib/postgres.js';

await runCommand(() => administer('select'));
