import { SECOND } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { countdown, firstName } from '../../utils/wording';
import { Message } from '../common';

const LOOKS = {
  pending: { icon: 'paper-plane', tone: 'restricted' },
  approved: { icon: 'checkmark', tone: 'success' },
  spent: { icon: 'checkmark', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  lapsed: { icon: 'time', tone: 'warning' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
};

/** Where a request stands, in the words for its `side`: requester or witness. */
export function RequestProgress({ request, side }) {
  const { t } = useTranslation();
  const left = countdown(new Date(request.expires_at) - useNow(SECOND));
  const name = firstName(side === 'requester' ? request.witness_name : request.requester_name);
  const words = (part) => t(`witness.${side}.${request.status}.${part}`, { name, left });
  return (
    <Message
      compact
      {...LOOKS[request.status]}
      title={words('title')}
      message={request.note ? `“${request.note}”` : words('message')}
    />
  );
}
