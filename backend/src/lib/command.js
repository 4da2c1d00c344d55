/** Something that the person who ran a command must put right. Its message says what. */
export class SetupError extends Error {}

/** Runs an entry point. A problem with the set-up ends it with one plain message instead of a stack. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
