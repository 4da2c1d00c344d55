import { itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Row, Text } from '../common';

// By the whole action, else by its verb, else by its subject.
const SIGNS = {
  'session.started': ['log-in', 'neutral'],
  'session.ended': ['log-out', 'neutral'],
  'user.invited': ['person-add'],
  'user.invited_again': ['paper-plane'],
  'user.pin_set': ['keypad', 'restricted'],
  'user.pin_cleared': ['keypad', 'restricted'],
  'user.pin_blocked': ['keypad', 'danger'],
  'user.sessions_ended': ['log-out'],
  'user.signature_disowned': ['alert-circle', 'danger'],
  'user.token_reused': ['alert-circle', 'danger'],
  'user.deletion_requested': ['trash', 'warning'],
  'user.erased': ['person-remove', 'warning'],
  'item.unrestricted': ['shield-outline', 'restricted'],
  'iv.near_miss': ['hand-left', 'danger'],
  'lot.held': ['hand-left', 'danger'],
  exported: ['share'],
  user: ['person'],
  ward: ['business'],
  item: ['medkit'],
  lot: ['pricetag'],
  patient: ['bed'],
  import: ['cloud-upload', 'success'],
};

function detailOf({ action, details, witness_name: witness, ward_name: ward }, t) {
  if (action.startsWith('import.')) return dotted(t('details.imported', details), ward);
  if (action === 'user.invited') return t(`details.role.${details.role}`);
  const fields = (details.fields ?? []).filter(
    (field) => !['role', 'ward_id', 'discharged_at'].includes(field),
  );
  const isUser = action === 'user.changed';
  const named = fields
    .filter((field) => !(isUser && field === 'active'))
    .map((field) => t(`fields.${field}`));
  return dotted(
    isUser && fields.includes('active') && t(details.active ? 'details.reactivated' : 'details.deactivated'),
    details.fields?.includes('role') && t(`details.newRole.${details.role}`),
    named.length &&
      action !== 'item.unrestricted' &&
      t(details.imported ? 'details.importedFields' : 'details.fields', { fields: named.join(', ') }),
    details.previous_name && t('details.previousName', { name: details.previous_name }),
    witness && t('details.witness', { name: witness }),
    details.barcode,
    details.reason,
    details.format?.toUpperCase(),
  );
}

/** One event of the audit log, in words. `dated` gives its day too, for a list with no day headings. */
export function EventRow({ event, dated, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.events' });
  const { time, when } = useTimeText();
  const { action, details, item } = event;
  const [subjectType, verb] = action.split('.');
  const [icon, tone] = SIGNS[action] ?? SIGNS[verb] ?? SIGNS[subjectType] ?? ['document-text'];
  const subjects = {
    action,
    user: event.subject_name,
    item: item && itemTitle(item),
    ward: event.ward_name,
    patient: event.patient_name ?? t('aPatient'),
    lot: details.lot ?? details.to?.lot,
  };
  const detail = detailOf(event, t);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t([`actions.${action}`, 'other'], subjects)}
      caption={dotted((dated ? when : time)(event.created_at), event.actor_name ?? t('system'))}
      onPress={onPress}
    >
      {Boolean(detail) && <Text variant="caption">{detail}</Text>}
    </Row>
  );
}
