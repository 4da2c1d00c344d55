import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { Row, Strong, Text } from '../common';
import { ChangeAndBalance, LineFlags } from '../entries/EntryRow';
import { signersOf } from '../entries/entryText';

export function CountLineRow({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time } = useTimeText();
  const { item, balance } = line;
  const difference = line.counted - balance;
  const amount = formatQuantity(Math.abs(difference), item);
  return (
    <Row
      icon="clipboard"
      tone={difference ? 'danger' : 'neutral'}
      title={t(line.handover ? 'register.count.handover' : 'register.count.title')}
      trailing={<ChangeAndBalance delta={0} balance={balance} item={item} />}
      onPress={() => navigation.navigate('CountResult', { id: line.id })}
    >
      <Text variant="caption">
        {t(difference ? 'register.count.differed' : 'register.count.agreed', {
          time: time(line.occurred_at),
        })}
        {difference !== 0 && (
          <Strong tone="danger">
            {t(difference < 0 ? 'register.count.short' : 'register.count.over', { amount })}
          </Strong>
        )}
      </Text>
      <Text variant="caption">{signersOf(t, line)}</Text>
      <LineFlags line={line} />
    </Row>
  );
}
