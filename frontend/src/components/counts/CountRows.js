import { useNavigation } from '@react-navigation/native';
import { formatChange, itemTitle, lineOutcome, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Figure, Pill, Row, Text } from '../common';

export function CountRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { when } = useTimeText();
  const outcome = count.lines_differing
    ? { tone: 'danger', label: t('counts.differed', { count: count.lines_differing }) }
    : { tone: 'success', label: t('counts.result.agreed') };
  return (
    <Row
      icon={count.handover ? 'people' : 'clipboard'}
      tone={count.handover ? 'restricted' : 'neutral'}
      title={count.unit_name}
      pills={<Pill {...outcome} />}
      caption={dotted(count.handover && t('counts.handover.short'), when(count.created_at), count.user_name)}
      onPress={() => navigation.navigate('CountResult', { id: count.id })}
    />
  );
}

/** A saved line, now with what the books expected. */
export function ResultRow({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, label, counted, expected, discrepancy_id: discrepancyId } = line;
  const outcome = lineOutcome(line);
  const row = { letters: label, title: itemTitle(item) };
  if (outcome === 'agreed')
    return (
      <Row
        {...row}
        tone="success"
        caption={dotted(item.form, label)}
        trailing={<Figure {...quantityParts(counted, item)} />}
      />
    );

  const amount = (quantity) => quantityParts(quantity, item).amount;
  const gap = line.difference || counted - expected;
  const tone = outcome === 'known' ? 'warning' : 'danger';
  const raised = line.difference === counted - expected ? 'opened' : 'openedBeyond';
  return (
    <Row
      {...row}
      tone={tone}
      caption={t('counts.result.figures', { counted: amount(counted), expected: amount(expected) })}
      trailing={<Figure tone={tone} amount={formatChange(gap, item)} unit={quantityParts(gap, item).unit} />}
      onPress={discrepancyId ? () => navigation.navigate('Discrepancy', { id: discrepancyId }) : undefined}
    >
      <Text variant="note" tone={discrepancyId ? 'action' : tone}>
        {t(`counts.result.${discrepancyId ? raised : 'known'}`)}
      </Text>
    </Row>
  );
}
