// npm run dev:api: the server alone, with the demo hospital and whatever web build is in frontend/dist.
import { runCommand } from '../backend/src/lib/command.js';
import { startDevServer } from './lib/devServer.js';

await runCommand(async () => {
  const url = await startDevServer({ host: process.env.HOST || '127.0.0.1' });
  console.log(`The API is at ${url}. Demo users and their sign-in codes are at ${url}/dev`);
});
