import { itemTitle, MAX_ORDER_LINES } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { ActionButton, toast } from '../common';

/** Calls `onSave` with the lines of `draft` (from `useOrderLines`), or says what stands in the way. */
export function SaveLinesButton({ draft, onSave, ...button }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.form' });
  const online = useOnline();
  function save() {
    if (draft.unreadable) toast.failed(t('checkLine', { item: itemTitle(draft.unreadable.item) }));
    else if (!draft.wanted.length) toast.note(t('noLines'));
    else if (draft.wanted.length > MAX_ORDER_LINES) toast.failed(t('tooMany', { most: MAX_ORDER_LINES }));
    else onSave(draft.wanted);
  }
  return <ActionButton grow {...button} disabled={!online} onPress={save} />;
}
