import { hash, verify } from '@node-rs/argon2';

/** Argon2id at OWASP's settings. A million PINs are few, so the pepper is what protects a stolen table. */
export function createPinHasher(pepper) {
  const options = { secret: Buffer.from(pepper), memoryCost: 19456, timeCost: 2, parallelism: 1 };
  return {
    hash: (pin) => hash(pin, options),
    matches: (stored, pin) => verify(stored, pin, options),
  };
}
