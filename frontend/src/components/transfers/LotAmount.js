import { formatDay, lotState } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { LotFlag, QuantityField, Rule, Stack } from '../common';
import { lotName } from '../storage/CompartmentCard';

/** How much of one lot is moved. `move` is from `useTransferForm`. */
export function LotAmount({ move: { lot, field }, caption }) {
  const { t } = useTranslation();
  const today = useToday();
  const flagged = lotState(lot, today) !== 'ok';
  const expires = lot.expiry && !flagged && t('transfers.expires', { day: formatDay(lot.expiry) });
  return (
    <>
      <Rule />
      <Stack gap="xs">
        <QuantityField
          {...field}
          label={lotName(t, lot)}
          caption={[caption, expires].filter(Boolean).join('\n')}
        />
        {flagged && <LotFlag lot={lot} today={today} />}
      </Stack>
    </>
  );
}
