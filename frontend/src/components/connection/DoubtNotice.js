import { formatQuantity, itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useDoubtAnswer } from '../../hooks/doubts';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Notice } from '../common/Notice';
import { toast } from '../common/Toasts';

const OUTCOMES = new Map([
  [undefined, { key: 'unknown', tone: 'warning', icon: 'help-circle' }],
  [true, { key: 'saved', tone: 'success' }],
  [false, { key: 'notSaved', tone: 'danger' }],
]);

export function DoubtNotice({ doubt }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'connection.doubt' });
  const { when } = useTimeText();
  const user = useUser();
  const answer = useDoubtAnswer({ onError: toast.failed });
  const { key, ...look } = OUTCOMES.get(doubt.saved);

  // A label may name a patient, so others see only the drug, and only if it is their ward's.
  const { item, quantity, wardId, userName: name } = doubt;
  const drug =
    item && user.ward_ids.includes(wardId)
      ? dotted(itemTitle(item), formatQuantity(quantity, item))
      : t('witnessedEntry');
  const what = doubt.userId === user.id ? (doubt.label ?? t('yourEntry')) : t('by', { what: drug, name });
  return (
    <Notice
      {...look}
      title={t(`${key}.title`)}
      action={{ label: t(`${key}.action`), busy: answer.isPending, onPress: () => answer.mutate(doubt) }}
    >
      {t('line', { what, when: when(doubt.at), advice: t(`${key}.advice`) })}
    </Notice>
  );
}
