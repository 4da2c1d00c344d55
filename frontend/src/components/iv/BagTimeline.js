import { formatDose, MINUTE } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Row, RowGroup, Text } from '../common';

const ENTERED_LATE_MS = 15 * MINUTE;

const LOOKS = {
  registered: { icon: 'flask', tone: 'action' },
  blocked: { icon: 'hand-left', tone: 'danger' },
  started: { icon: 'play', tone: 'success' },
  stopped: { icon: 'stop', tone: 'neutral' },
  wasted: { icon: 'trash', tone: 'restricted' },
  discarded: { icon: 'trash', tone: 'neutral' },
  restored: { icon: 'arrow-undo', tone: 'warning' },
  cancelled: { icon: 'arrow-undo', tone: 'warning' },
};

function notesOn(t, { blocks = [], typed, emptied, left_ml: left, volume_ml: volume, reason }) {
  return [
    ...blocks.map((block) => t(`blocks.${block}`)),
    typed &&
      t(`read.${['label', 'wristband'].filter((code) => typed.includes(code)).join('_') || 'scanned'}`),
    emptied && t('emptied'),
    left && t('left', { left: formatDose(left, 'mL'), volume: formatDose(volume, 'mL') }),
    reason,
  ];
}

function Step({ event, bag }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.timeline' });
  const { when } = useTimeText();
  const forAnother = event.kind === 'registered' && event.user_id !== bag.prepared_by;
  const late = new Date(event.created_at) - new Date(event.occurred_at) > ENTERED_LATE_MS;
  const notes = [
    event.witness_name && t('witness', { name: event.witness_name }),
    ...notesOn(t, event.details),
    (late || forAnother) && t('entered', { name: event.user_name, when: when(event.created_at) }),
  ];
  return (
    <Row
      {...LOOKS[event.kind]}
      title={t(event.kind)}
      caption={dotted(when(event.occurred_at), forAnother ? bag.prepared_by_name : event.user_name)}
    >
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </Row>
  );
}

export const BagTimeline = ({ bag }) => (
  <RowGroup>
    {bag.events.map((event) => (
      <Step key={event.id} event={event} bag={bag} />
    ))}
  </RowGroup>
);
