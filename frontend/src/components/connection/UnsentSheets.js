import { formatQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useUndoQueued } from '../../hooks/operations';
import { useReportUnsent } from '../../hooks/queue';
import { useDeviceTask, useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { ConfirmSheet, RowGroup, toast } from '../common';
import { UnsentRow } from './UnsentRow';

export function UndoSheet({ entry, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'connection.queue' });
  const undo = useDeviceTask(useUndoQueued(), {
    onSuccess: (undone) => (undone ? toast.done(t('undone')) : toast.failed(t('tooLate'))),
    onError: toast.failed,
    onSettled: onClose,
  });
  return (
    <ConfirmSheet
      visible
      title={t('undoTitle')}
      message={t('undoMessage')}
      cancelLabel={t('keep')}
      confirm={{ label: t('undo'), busy: undo.isPending, onPress: () => undo.mutate(entry.id) }}
      onClose={onClose}
    >
      <RowGroup>
        <UnsentRow entry={entry} />
      </RowGroup>
    </ConfirmSheet>
  );
}

/** The way out for entries that can never be sent: each becomes a discrepancy that says what it was. */
export function ReportSheet({ entries, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'connection.queue' });
  const { moment } = useTimeText();
  const user = useUser();

  function noteOn({ about, body, rows, refusal }) {
    const details = dotted(
      t(`types.${body.type}`),
      formatQuantity(body.quantity, about.item),
      ...rows.map(({ lot }) => lot && t('common.stock.lot', { lot, keyPrefix: '' })),
      about.patient && t('noteMrn', { mrn: about.patient.mrn }),
      moment(about.occurred_at),
      // By id, since a name in a note could not be erased.
      about.user_id !== user.id && t('noteAuthor', { id: about.user_id }),
    );
    return `${t('note', { details })} ${refusal?.message ?? ''}`;
  }

  const report = useReportUnsent(noteOn, {
    onSuccess: () => toast.done(t('reported')),
    onError: toast.failed,
    onSettled: onClose,
  });
  return (
    <ConfirmSheet
      visible
      title={t('reportTitle', { count: entries.length })}
      message={t('reportMessage')}
      confirm={{ label: t('report'), busy: report.isPending, onPress: () => report.mutate(entries) }}
      onClose={onClose}
    />
  );
}
