/**
 * The compartments that make today's low, expiring and expired stock. Each opens with `old`, a lot that
 * expires `days` from today, and `fresh` of a good lot. It is used down to `left` and never refilled.
 */
export const STAGED = {
  surgical: {
    A3: { fresh: 20, left: 6 },
    B1: { old: { lot: 'AX1180', days: 24, quantity: 32 }, fresh: 28, left: 42 },
    B2: { old: { lot: 'ON0772', days: -7, quantity: 14 }, fresh: 3, left: 7 },
    B10: { old: { lot: 'NX2511', days: 9, quantity: 3 }, fresh: 5, left: 8 },
    C6: { old: { lot: 'CZ8790', days: 18, quantity: 20 }, fresh: 20, left: 40 },
    S1: { fresh: 180, left: 20 },
  },
  medical: {
    B8: { fresh: 52, left: 12 },
    B10: { old: { lot: 'GG0093', days: -3, quantity: 1 }, fresh: 2, left: 3 },
    B6: { old: { lot: 'HX7712', days: 15, quantity: 22 }, fresh: 28, left: 50 },
  },
};
