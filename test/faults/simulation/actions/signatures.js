import { findEventsOn, isReversed, selectCodes } from '../model.js';
import { pickRecent } from './choices.js';

function generateAnswer({ random, ward, history }, { kind, step, createBody }) {
  const unsigned = history.events.filter((event) => event.signing === 'later' && !event.witness.user);
  if (!unsigned.length) return null;
  const target = pickRecent(random, unsigned);
  const actor = random.pick(ward.staff);
  return {
    actor,
    path: `/countersignatures/${target.id}/${step}`,
    body: createBody(actor),
    targetId: target.id,
    hasClientId: false,
    predict(current) {
      const [answer] = findEventsOn(current, target.id, 'countersign', 'dispute');
      const isRepeat = answer?.kind === kind && answer.actor === actor;
      return {
        refusals: selectCodes({
          own_witness: actor === target.actor,
          already_answered: !isRepeat && (answer || isReversed(current, target.id)),
        }),
      };
    },
  };
}

export const generateCountersignature = (context) =>
  generateAnswer(context, { kind: 'countersign', step: 'sign', createBody: ({ pin }) => ({ pin }) });

export const generateDispute = (context) =>
  generateAnswer(context, { kind: 'dispute', step: 'dispute', createBody: () => ({ note: 'Not seen' }) });
