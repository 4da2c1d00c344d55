// npm run dev:api: the server alone, with the demo hospital and whatever web build is in frontend/dist.
import { runCommand } from '../backend/src/lib/command.js';
import { PORT, startDevServer } from './lib/devServer.js';

await runCommand(async () => {
  await startDevServer({ host: process.env.HOST ?? '127.0.0.1' });
  console.log(`The API is at http://localhost:${PORT}, and its mailbox at http://localhost:${PORT}/dev`);
});
