import { Refusal } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Choices, ConfirmSheet, Notice, QueryList, Screen } from '../../components/common';
import { PlanRow, ProposalRow, RemarkRow } from '../../components/imports/PlanRows';
import { Totals } from '../../components/imports/Totals';
import { useImportTitle } from '../../components/imports/useImportTitle';
import { useToday } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';
import { useWard } from '../../hooks/session';
import { failureText } from '../../utils/failureText';

/** The report's lists that have anything in them, the most pressing first. */
function listsOf({ rows, problems, notes }) {
  const doing = (action) => rows.filter((row) => row.action === action);
  const lists = {
    problems,
    proposed: rows.filter((row) => row.proposed),
    change: doing('change'),
    add: doing('add'),
    notes,
    same: doing('same'),
  };
  return Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length));
}

export function PreviewStep({ kind, flow: { draft, reading, saving, setRestricted }, onPickFile, onBack }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports' });
  const today = useToday();
  const ward = useWard();
  const online = useOnline();
  const [wanted, setWanted] = useState();
  const [asking, setAsking] = useState(false);
  const { report, declined, readAt } = draft;
  const { summary } = report;
  const lists = useMemo(() => listsOf(report), [report]);
  const shown = wanted in lists ? wanted : Object.keys(lists)[0];
  const count = summary.added + summary.changed;

  function renderRow(line) {
    if (line.message) return <RemarkRow remark={line} mild={shown === 'notes'} />;
    const restricted = line.restricted && !declined.includes(line.row);
    if (shown !== 'proposed') return <PlanRow kind={kind} line={{ ...line, restricted }} today={today} />;
    return (
      <ProposalRow line={line} restricted={restricted} onChange={(value) => setRestricted(line.row, value)} />
    );
  }

  const header = (
    <>
      {saving.isError && (
        <Notice
          alert
          tone="danger"
          title={t(saving.error instanceof Refusal ? 'preview.refused' : 'preview.unanswered')}
        >
          {saving.error instanceof Refusal ? failureText(saving.error) : t('preview.safeToRepeat')}
        </Notice>
      )}
      <Totals kind={kind} summary={summary} declined={declined.length} />
      {!count && !summary.problems && <Notice tone="success">{t('preview.nothing')}</Notice>}
      {Object.keys(lists).length > 1 && (
        <Choices
          unlabelled
          label={t('preview.show')}
          options={Object.entries(lists).map(([value, list]) => ({
            value,
            label: t(`preview.lists.${value}`, { figure: list.length }),
          }))}
          value={shown}
          onChange={setWanted}
        />
      )}
      {shown === 'problems' && <Notice tone="danger">{t('preview.mend')}</Notice>}
      {shown === 'proposed' && <Notice tone="restricted">{t('preview.proposal')}</Notice>}
    </>
  );
  const button =
    summary.problems || !count
      ? {
          icon: 'document-attach',
          label: t(summary.problems ? 'preview.corrected' : 'preview.another'),
          onPress: onPickFile,
        }
      : { label: t('preview.import', { count }), onPress: () => setAsking(true) };

  return (
    <Screen
      scroll={false}
      title={t('preview.title')}
      subtitle={useImportTitle(kind)}
      progress={{ step: 3, of: 3 }}
      onStepBack={onBack}
      footer={<ActionButton grow {...button} busy={reading.isPending} disabled={!online} />}
    >
      <QueryList
        query={{ data: lists[shown], dataUpdatedAt: readAt, refetch: () => reading.mutate(draft) }}
        keyOf={(_line, index) => shown + index}
        renderRow={renderRow}
        header={header}
      />
      <ConfirmSheet
        visible={asking}
        title={t('preview.question', { count })}
        message={t(`${kind}.effect`, { ward: ward?.name })}
        confirm={{ label: t('preview.confirm'), onPress: () => saving.mutate(draft) }}
        onClose={() => setAsking(false)}
      >
        {declined.length > 0 && (
          <Notice tone="warning">{t('preview.declined', { count: declined.length })}</Notice>
        )}
        {report.notes
          .filter((note) => !note.row)
          .map(({ message }) => (
            <Notice key={message} tone="warning">
              {message}
            </Notice>
          ))}
      </ConfirmSheet>
    </Screen>
  );
}
