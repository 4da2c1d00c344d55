import { formatQuantity, itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Row, Text } from '../common';

const LOOKS = {
  dispense: { icon: 'medkit' },
  return: { icon: 'arrow-undo', tone: 'success' },
  restock: { icon: 'download', tone: 'success' },
};

export function UnsentRow({ entry: { about, body }, trailing, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'connection.queue' });
  const { when } = useTimeText();
  const amount = formatQuantity(body.quantity, about.item);
  return (
    <Row
      {...LOOKS[body.type]}
      title={itemTitle(about.item)}
      caption={dotted(t(`types.${body.type}`), amount, about.compartment_label)}
      trailing={trailing}
    >
      <Text variant="caption">{dotted(about.patient_name, when(about.occurred_at))}</Text>
      {children}
    </Row>
  );
}
