// Requests that were answered in an earlier round and are sent again. None may write anything.

function generateRepeat({ random, history }, { isCandidate, changeBody, getRefusals }) {
  const original = random.pick(
    history.events.filter((event) => event.hasClientId && isCandidate(event.sentBody)),
  );
  if (!original) return null;
  return {
    actor: original.actor,
    path: original.path,
    body: changeBody(original.sentBody),
    hasClientId: false,
    predict: () => ({ refusals: getRefusals(original) }),
  };
}

export const generateReplay = (context) =>
  generateRepeat(context, {
    isCandidate: () => true,
    changeBody: (body) => body,
    getRefusals: ({ refusalCode }) => (refusalCode ? [refusalCode] : []),
  });

export const generateClientIdReuse = (context) =>
  generateRepeat(context, {
    isCandidate: (body) => body.quantity,
    changeBody: (body) => ({ ...body, quantity: body.quantity + 1 }),
    getRefusals: () => ['client_id_reused'],
  });

export const generateApprovalReuse = (context) =>
  generateRepeat(context, {
    isCandidate: (body) => body.witness?.request_id,
    changeBody: (body) => ({ ...body, client_id: crypto.randomUUID() }),
    getRefusals: () => ['approval_spent'],
  });
