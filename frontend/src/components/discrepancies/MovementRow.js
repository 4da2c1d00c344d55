import { formatChange, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Figure, Row } from '../common';

export function MovementRow({ entry }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const { item, witness_name: witness } = entry;
  return (
    <Row
      title={entry.user_name}
      caption={dotted(
        when(entry.occurred_at),
        entry.patient_name,
        witness && t('discrepancies.witness', { witness }),
      )}
      trailing={
        <Figure amount={formatChange(entry.delta, item)} unit={quantityParts(entry.balance, item).amount} />
      }
    />
  );
}
