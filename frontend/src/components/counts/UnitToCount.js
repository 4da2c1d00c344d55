import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountDraft } from '../../hooks/counts';
import { Pill, Row } from '../common';
import { UNIT_LOOKS } from '../storage/unitTypes';

export function UnitToCount({ unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, counted } = useCountDraft(unit, false);
  const progress = t('counts.progress', { done: counted.length, of: lines.length });
  return (
    <Row
      {...UNIT_LOOKS[unit.type]}
      title={unit.name}
      caption={t('counts.compartments', { count: lines.length })}
      pills={counted.length > 0 && <Pill tone="warning" icon="pause" label={progress} />}
      onPress={() => navigation.push('Count', { unitId: unit.id })}
    />
  );
}
