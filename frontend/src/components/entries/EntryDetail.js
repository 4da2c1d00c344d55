import {
  foldEntries,
  formatChange,
  formatDay,
  formatQuantity,
  quantityParts,
  secondSigner,
} from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Facts, Panel } from '../common';
import { formatRecordLocation, ItemHeading } from '../stock/ItemIdentity';
import { amountOf, countDiffered, formatEntryDose } from './entryText';

const useWords = () => useTranslation(undefined, { keyPrefix: 'activity.facts' }).t;

export const changeOf = (delta, item) => `${formatChange(delta, item)} ${quantityParts(delta, item).unit}`;

function lotsOf({ rows, lots, item }) {
  const described = lots.map((lot) => {
    const { expiry, quantity } = rows.find((row) => row.lot === lot);
    return dotted(lot, lots.length > 1 && formatQuantity(quantity, item), expiry && formatDay(expiry));
  });
  return described.join('\n');
}

function LinePanel({ line }) {
  const t = useWords();
  const { item, delta, counted } = line;
  return (
    <Panel>
      <ItemHeading
        item={{ ...item, restricted: line.restricted }}
        caption={dotted(item.form, formatRecordLocation(line))}
      />
      <Facts
        bare
        facts={[
          delta
            ? [t('change'), changeOf(delta, item)]
            : [t(line.reverses ? 'wasteUndone' : 'wasted'), amountOf(line)],
          line.type === 'dispense' && line.dose && [t('dose'), formatEntryDose(line.dose, line)],
          line.rest_wasted && [
            t(line.reverses ? 'wasteUndone' : 'wasted'),
            formatEntryDose(line.rest_wasted, line),
          ],
          [t('lot'), lotsOf(line)],
          counted !== null && [
            t('counted'),
            formatQuantity(counted, item),
            countDiffered(line) ? 'danger' : undefined,
          ],
          [t('balance'), formatQuantity(line.balance, item)],
        ]}
      />
    </Panel>
  );
}

/** Everything that one operation recorded. */
export function EntryDetail({ entries }) {
  const t = useWords();
  const { moment } = useTimeText();
  const [first] = entries;
  const second = secondSigner(first);
  const [done, written] = [first.occurred_at, first.created_at].map(moment);
  return (
    <>
      {foldEntries(entries).map((line) => (
        <LinePanel key={line.id} line={line} />
      ))}
      <Facts
        facts={[
          first.patient_id && [
            t('patient'),
            t('patientLine', { name: first.patient_name, mrn: first.patient_mrn }),
          ],
          [t('reason'), first.reason],
          [t('by'), first.user_name],
          second.name && [t(`second.${second.state}`), second.name],
          second.state === 'countersigned' && [t('countersignedAt'), moment(first.signature.answered_at)],
          done !== written && [t('done'), done],
          done !== written && [
            t(first.queued ? 'sent' : 'written'),
            written,
            first.late ? 'warning' : undefined,
          ],
        ]}
      />
    </>
  );
}
