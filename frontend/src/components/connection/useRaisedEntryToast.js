import { itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useOnEntryRaised } from '../../hooks/queue';
import { toast } from '../common';

/** Tells its author at once of a queued entry that became a discrepancy. Home keeps the lasting notice. */
export function useRaisedEntryToast() {
  const { t } = useTranslation();
  useOnEntryRaised(({ about }) => toast.failed(t('connection.raised', { item: itemTitle(about.item) })));
}
