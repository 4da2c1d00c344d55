import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 50;
const RETRY_TIMEOUT_MS = 120_000;

const isConclusive = (response) => response !== null && response.status !== 503;

/** Repeats a request until it gets a status other than 503. The first retry goes at once, to another server. */
export async function postUntilAnswered(cluster, actor, path, body) {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (let retryCount = 0; Date.now() < deadline; retryCount += 1) {
    const response = await cluster.postJson(actor, path, body);
    if (isConclusive(response)) return response;
    if (retryCount > 0) await sleep(RETRY_INTERVAL_MS);
  }
  throw new Error(`POST ${path} got no conclusive response in ${RETRY_TIMEOUT_MS} ms.`);
}

/** Asks for an approval and gives it. Returns the response to the request for it. */
async function obtainApproval(cluster, { actor, path, body, witness: { user } }) {
  const response = await postUntilAnswered(cluster, actor, '/witness-requests', {
    witness_id: user.id,
    path,
    body,
  });
  if (response.status !== 200) return response;
  const approvalPath = `/witness-requests/${response.body.data.id}/approve`;
  const approval = await postUntilAnswered(cluster, user, approvalPath, { pin: user.pin });
  assert.equal(approval.status, 200, `A valid approval was refused with ${approval.body.code}.`);
  return response;
}

function buildBody({ id, hasClientId, body, witness: { mode, user } }, approvalId) {
  const sentBody = hasClientId ? { ...body, client_id: id } : { ...body };
  if (user) sentBody.witness = approvalId ? { request_id: approvalId } : { user_id: user.id, pin: user.pin };
  if (mode === 'altered') sentBody.quantity += 1;
  return sentBody;
}

/** After an inconclusive attempt, asks whether the operation was saved, as the app does, and sends it again. */
async function postWithSettlement(cluster, { id, actor, path }, sentBody) {
  const response = await cluster.postJson(actor, path, sentBody);
  if (isConclusive(response)) return { response };
  const settlement = await postUntilAnswered(cluster, actor, `/operations/${id}/settle`, {});
  assert.equal(settlement.status, 200, `Settling was refused with ${settlement.body.code}.`);
  return {
    settlement: settlement.body.data,
    response: await postUntilAnswered(cluster, actor, path, sentBody),
  };
}

/** Sends `copyCount` copies concurrently. One may be refused before a concurrent action lets the other pass. */
async function postCopies(cluster, { actor, path, copyCount }, sentBody) {
  const responses = await Promise.all(
    Array.from({ length: copyCount }, () => postUntilAnswered(cluster, actor, path, sentBody)),
  );
  const findByStatus = (expected) => responses.find(({ status }) => status === expected);
  return { response: findByStatus(500) ?? findByStatus(200) ?? responses[0] };
}

async function exchangeRequests(cluster, action) {
  const needsApproval = ['remote', 'altered'].includes(action.witness.mode);
  const approval = needsApproval ? await obtainApproval(cluster, action) : null;
  if (approval && approval.status !== 200) return { response: approval };
  const sentBody = buildBody(action, approval?.body.data.id);
  const post = action.settlesBeforeRetry ? postWithSettlement : postCopies;
  return { sentBody, ...(await post(cluster, action, sentBody)) };
}

/** Sends `action` through any faults, and returns it with `sentBody` and either `data` or `refusalCode`. */
export async function sendAction(cluster, action) {
  const { response, sentBody, settlement } = await exchangeRequests(cluster, action);
  const { data, code, details } = response.body;
  assert.ok(
    response.status < 500,
    `POST ${action.path} ${JSON.stringify(sentBody)} answered ${response.status}.`,
  );
  const isRefused = response.status !== 200 && !(await action.wasApplied?.());
  return {
    ...action,
    sentBody,
    settlement,
    data,
    refusalCode: isRefused ? code : null,
    becameDiscrepancy: Boolean(details?.discrepancy_id) && action.hasClientId,
  };
}
