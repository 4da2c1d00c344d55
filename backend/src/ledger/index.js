export { CHAIN_START, endProblem, rowProblem } from './chainChecks.js';
export { hashRow } from './hashChain.js';
export { shelveLots } from './incomingLots.js';
export { refreshOpenDoses } from './openDoses.js';
export { allowForPastMovement, allowForReversalOf } from './pastMovements.js';
export { post } from './post.js';
export { lockShelf, lockShelves } from './shelves.js';
export { attest } from './witnessGuard.js';
