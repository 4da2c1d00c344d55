import { useNavigation } from '@react-navigation/native';
import { itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Figure, Pill, Row, Text } from '../common';
import { formatRecordLocation } from '../stock/ItemIdentity';
import { differenceFigure, KIND_ICONS, kindName } from './wording';

export function DiscrepancyRow({ discrepancy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ago, when } = useTimeText();
  const { id, item, difference, outstanding, restricted, adjusted } = discrepancy;
  const open = discrepancy.status === 'open';
  const shown = open ? outstanding : difference;
  const tone = restricted ? 'restricted' : 'action';
  return (
    <Row
      icon={open ? KIND_ICONS[discrepancy.kind] : 'checkmark'}
      tone={open ? tone : 'success'}
      title={itemTitle(item)}
      caption={formatRecordLocation(discrepancy)}
      trailing={
        shown ? <Figure {...differenceFigure(shown, item)} {...(!open && { tone: 'muted' })} /> : undefined
      }
      onPress={() => navigation.push('Discrepancy', { id })}
    >
      <Text variant="caption">
        {open
          ? dotted(kindName(t, discrepancy), ago(discrepancy.created_at))
          : dotted(
              t(adjusted ? 'discrepancies.adjusted' : 'discrepancies.notAdjusted'),
              when(discrepancy.resolved_at),
            )}
      </Text>
      {open && difference !== 0 && outstanding === 0 && (
        <Pill tone="success" label={t('discrepancies.explained')} />
      )}
    </Row>
  );
}
