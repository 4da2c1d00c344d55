import { useTranslation } from 'react-i18next';
import { NeedsConnection, Panel, Screen, toast } from '../../components/common';
import { EvidenceFields } from '../../components/discrepancies/EvidenceFields';
import { useSavingWithEvidence } from '../../components/discrepancies/useSavingWithEvidence';
import { ItemHeading } from '../../components/stock/ItemIdentity';
import { SaveButton } from '../../components/witness/SaveButton';
import { useDiscrepancy } from '../../hooks/discrepancies';
import { useLeave } from '../../hooks/navigation';

export function DiscrepancyNoteScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const leave = useLeave();
  const item = useDiscrepancy(id).data?.item;
  const { save, busy, started, fields } = useSavingWithEvidence({
    onSaved() {
      toast.done(t('discrepancies.note.saved'));
      leave();
    },
  });
  const submit = () => save({ path: `/discrepancies/${id}/notes`, label: t('discrepancies.note.what') });
  return (
    <Screen
      title={t('discrepancies.note.title')}
      unsaved={started}
      footer={<SaveButton label={t('discrepancies.note.save')} busy={busy} onPress={submit} />}
    >
      <NeedsConnection what={t('discrepancies.note.what')}>
        {item && (
          <Panel>
            <ItemHeading item={item} />
          </Panel>
        )}
        <EvidenceFields
          {...fields}
          label={t('discrepancies.note.label')}
          placeholder={t('discrepancies.note.placeholder')}
        />
      </NeedsConnection>
    </Screen>
  );
}
