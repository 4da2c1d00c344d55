import { Socket } from 'node:net';

/** Sends all that is written in one turn of the event loop together, which saves a system call for each statement. */
export class GatheringSocket extends Socket {
  #gathering = false;

  write(...chunk) {
    if (!this.#gathering) {
      this.#gathering = true;
      this.cork();
      process.nextTick(() => {
        this.#gathering = false;
        this.uncork();
      });
    }
    return super.write(...chunk);
  }
}
