import { useEffect, useEffectEvent, useState } from 'react';
import { useAnswerRequest, useAskWitness, useWitnessRequest } from '../../hooks/witnessing';
import { toast } from '../common';

/** A request to a colleague's phone. `onApproved(id)` is called once, and `withdraw` ends a request that is still open. */
export function useRemoteWitness({ path, body }, onApproved) {
  const [sent, setSent] = useState(null);
  const request = useWitnessRequest(sent?.id).data ?? sent;
  const ask = useAskWitness();
  const answer = useAnswerRequest();

  const approvedId = request?.status === 'approved' ? request.id : null;
  const approved = useEffectEvent(onApproved);
  useEffect(() => {
    if (approvedId) approved(approvedId);
  }, [approvedId]);

  return {
    request: sent && request,
    asking: ask.isPending,
    ask: (witness) =>
      ask.mutate({ witness_id: witness.id, path, body }, { onSuccess: setSent, onError: toast.failed }),
    withdraw() {
      // If this never arrives, the request lapses by itself.
      if (sent && ['pending', 'approved'].includes(request.status))
        answer.mutate({ id: sent.id, answer: 'withdraw' });
      setSent(null);
    },
  };
}
