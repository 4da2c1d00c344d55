// Valid requests for every route, by "METHOD path". Each value is a factory, or a list of factories, that
// creates whatever its request uses up. A request has any of:
//
// - `id`, `query`, `body`, or `form` with `file`
// - `required`: the names of the fields that cannot be omitted
// - `actor`: who sends it, by default the admin
// - `recordsRefusals`: true if refusing a well-formed request is itself put on record, such as a near miss
// - `isSingleUse`: true if the request cannot be sent again once it has been accepted
// - `maxRequestCount`: how often it can be sent, on a route with its own rate limit
import { MORPHINE, PARACETAMOL } from '../../../support/hospital.js';
import { CEFUROXIME, openIvWard } from '../../../support/iv.js';
import { createAccountSamples } from './accounts.js';
import { createCatalogSamples } from './catalog.js';
import { createCountSamples } from './counts.js';
import { createIvSamples } from './iv.js';
import { createOrderSamples } from './orders.js';
import { createTransactionSamples } from './transactions.js';
import { createWardSamples } from './wards.js';
import { createWitnessSamples } from './witnessing.js';

const STOCK_QUANTITY = 5000;

export async function createSamples(hospital) {
  const ward = await openIvWard(hospital);
  const [morphine, paracetamol, cefuroxime] = await Promise.all(
    [MORPHINE, PARACETAMOL, CEFUROXIME].map((item) => ward.stock(item, STOCK_QUANTITY)),
  );
  const fixture = { hospital, ward, morphine, paracetamol, cefuroxime };
  return {
    ...(await createTransactionSamples(fixture)),
    ...(await createWitnessSamples(fixture)),
    ...(await createIvSamples(fixture)),
    ...(await createOrderSamples(fixture)),
    ...(await createCountSamples(fixture)),
    ...(await createCatalogSamples(fixture)),
    ...(await createWardSamples(fixture)),
    ...createAccountSamples(fixture),
  };
}
