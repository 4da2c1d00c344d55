import { useTranslation } from 'react-i18next';
import { Message, NeedsConnection, NotLoaded, Panel, Screen, toast } from '../../components/common';
import { EvidenceFields } from '../../components/discrepancies/EvidenceFields';
import { ResolutionFields } from '../../components/discrepancies/ResolutionFields';
import { Advice, DifferenceHeading } from '../../components/discrepancies/Summary';
import { useResolution } from '../../components/discrepancies/useResolution';
import { useSavingWithEvidence } from '../../components/discrepancies/useSavingWithEvidence';
import { SaveButton } from '../../components/witness/SaveButton';
import { useDiscrepancy } from '../../hooks/discrepancies';
import { useLeave } from '../../hooks/navigation';

function ResolveForm({ discrepancy }) {
  const { t } = useTranslation();
  const leave = useLeave();
  const resolution = useResolution(discrepancy);
  const { id, restricted } = discrepancy;
  // If a colleague resolves it first, what was typed here can still be kept as a note.
  const overtaken = discrepancy.status !== 'open';
  const { save, busy, tried, started, fields, witnessStep } = useSavingWithEvidence({
    onSaved() {
      toast.done(t(overtaken ? 'discrepancies.note.saved' : 'discrepancies.resolve.saved'));
      leave();
    },
    onRefused(error) {
      if (error.code === 'lot_required') resolution.change({ lotWanted: true });
    },
  });

  const what = t('discrepancies.resolve.what');
  const { body } = resolution;
  const button = overtaken
    ? {
        label: t('discrepancies.note.save'),
        onPress: () => save({ path: `/discrepancies/${id}/notes`, label: t('discrepancies.note.what') }),
      }
    : {
        label: t('discrepancies.resolve.save'),
        witnessed: restricted,
        onPress: () =>
          save(body && { path: `/discrepancies/${id}/resolve`, body, label: what, witnessed: restricted }),
      };
  return (
    <Screen
      title={t('discrepancies.resolve.action')}
      unsaved={started}
      footer={<SaveButton {...button} busy={busy} />}
    >
      <NeedsConnection what={what}>
        <Panel gap="sm">
          <DifferenceHeading discrepancy={discrepancy} difference={discrepancy.outstanding} />
        </Panel>
        <Advice discrepancy={discrepancy} />
        {overtaken && (
          <Message
            compact
            icon="checkmark"
            tone="success"
            title={t('discrepancies.resolve.overtaken', { name: discrepancy.resolved_by_name })}
            message={t('discrepancies.resolve.overtakenHint')}
          />
        )}
        {!overtaken && resolution.adjustable && (
          <ResolutionFields discrepancy={discrepancy} resolution={resolution} tried={tried} />
        )}
        <EvidenceFields
          {...fields}
          label={t('discrepancies.note.label')}
          placeholder={t('discrepancies.resolve.placeholder')}
        />
      </NeedsConnection>
      {witnessStep}
    </Screen>
  );
}

export function ResolveDiscrepancyScreen({ route }) {
  const { t } = useTranslation();
  const query = useDiscrepancy(route.params.id);
  if (query.data) return <ResolveForm discrepancy={query.data} />;
  return (
    <Screen title={t('discrepancies.resolve.action')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
