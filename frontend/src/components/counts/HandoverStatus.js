import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHandovers } from '../../hooks/counts';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Notice } from '../common';

/** When a unit's restricted stock was last handed over. Pressing it starts the next handover. */
function HandoverStatus({ handover, named }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ago } = useTimeText();
  const { at, overdue, user_name: first, witness_name: second } = handover;
  const last = at ? t('counts.handover.last', { ago: ago(at) }) : t('counts.handover.never');
  return (
    <Notice
      tone={overdue ? 'warning' : 'restricted'}
      icon={overdue ? 'alarm' : 'people'}
      title={t(overdue ? 'counts.handover.due' : 'counts.handover.title')}
      onPress={() => navigation.push('Count', { unitId: handover.unit_id, handover: 'yes' })}
    >
      {named ? dotted(handover.unit_name, last) : dotted(last, at && t('counts.both', { first, second }))}
    </Notice>
  );
}

/** The ward's handovers, or with `overdue` only those that are, or are not. */
export function Handovers({ overdue }) {
  return useHandovers()
    .filter((handover) => handover.overdue === (overdue ?? handover.overdue))
    .map((handover) => <HandoverStatus key={handover.unit_id} named handover={handover} />);
}

export const OverdueHandovers = () => <Handovers overdue />;

export function UnitHandover({ unitId }) {
  const handover = useHandovers().find((candidate) => candidate.unit_id === unitId);
  return handover ? <HandoverStatus handover={handover} /> : null;
}
