import { useNavigation } from '@react-navigation/native';
import { formatChange, itemTitle, lineOutcome, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Figure, Row, Text } from '../common';
import { getCaptionLabel } from '../stock/ItemIdentity';

export function CountRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { when } = useTimeText();
  const outcome = count.lines_differing
    ? { tone: 'danger', label: t('counts.differed', { count: count.lines_differing }) }
    : { tone: 'success', label: t('counts.result.allAgree', { count: count.lines_counted }) };
  return (
    <Row
      icon={count.handover ? 'people' : 'clipboard'}
      tone={count.handover ? 'restricted' : 'neutral'}
      title={count.handover ? t('counts.handoverOf', { unit: count.unit_name }) : count.unit_name}
      caption={dotted(when(count.created_at), count.user_name)}
      onPress={() => navigation.navigate('CountResult', { id: count.id })}
    >
      <Text variant="note" tone={outcome.tone}>
        {outcome.label}
      </Text>
    </Row>
  );
}

/** A saved line, now with what the books expected. */
export function ResultRow({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, label, counted, expected, discrepancy_id: discrepancyId } = line;
  const row = { letters: label, title: itemTitle(item) };
  if (lineOutcome(line) === 'agreed')
    return (
      <Row
        {...row}
        tone="success"
        caption={dotted(item.form, getCaptionLabel(label))}
        trailing={<Figure {...quantityParts(counted, item)} />}
      />
    );

  const amount = (quantity) => quantityParts(quantity, item).amount;
  const gap = line.difference || counted - expected;
  const tone = gap < 0 ? 'danger' : 'warning';
  const earlierDifference = counted - expected - line.difference;
  const raised = earlierDifference === 0 ? 'opened' : 'openedBeyond';
  return (
    <Row
      {...row}
      tone={tone}
      caption={dotted(
        getCaptionLabel(label),
        t('counts.result.figures', { counted: amount(counted), expected: amount(expected) }),
      )}
      trailing={<Figure tone={tone} amount={formatChange(gap, item)} unit={quantityParts(gap, item).unit} />}
      onPress={discrepancyId ? () => navigation.navigate('Discrepancy', { id: discrepancyId }) : undefined}
    >
      <Text variant="note" tone={discrepancyId ? 'action' : 'muted'}>
        {t(`counts.result.${discrepancyId ? raised : 'known'}`, {
          earlier: formatChange(earlierDifference, item),
        })}
      </Text>
    </Row>
  );
}
