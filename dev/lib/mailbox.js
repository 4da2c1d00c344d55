const KEPT = 20;

/** A mailer that keeps the latest messages, newest first, in place of sending them. */
export function createMailbox() {
  const messages = [];
  async function send(message) {
    const code = /\b\d{6,}\b/.exec(message.text)?.[0];
    messages.unshift({ ...message, code, sent_at: new Date() });
    messages.splice(KEPT);
    if (code) console.log(`Sign-in code for ${message.to}: ${code}`);
  }
  return { messages, send };
}
