import { foldEntries } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Facts,
  Loaded,
  NeedsConnection,
  Notice,
  Panel,
  ReasonField,
  Screen,
  Stack,
  Text,
  toast,
} from '../../components/common';
import { changeOf } from '../../components/entries/EntryDetail';
import { actionOf, amountOf, formatEntryTitle } from '../../components/entries/entryText';
import { formatRecordLocation } from '../../components/stock/ItemIdentity';
import { SaveButton } from '../../components/witness/SaveButton';
import { useSaving } from '../../components/witness/useSaving';
import { useEntry } from '../../hooks/entries';
import { useLeave } from '../../hooks/navigation';
import { useTimeText } from '../../hooks/timeText';
import { failureText } from '../../utils/failureText';
import { dotted } from '../../utils/wording';

const reasonsFor = (entry) =>
  [
    entry.patient_id && 'patient',
    entry.type !== 'count_adjust' && 'item',
    'amount',
    entry.type !== 'return' && entry.delta !== 0 && 'lot',
    'twice',
  ].filter(Boolean);

function Undoing({ line }) {
  const { t } = useTranslation();
  const { when } = useTimeText();
  const effect = line.delta
    ? [formatRecordLocation(line), changeOf(-line.delta, line.item)]
    : [t('activity.facts.wasteUndone'), amountOf(line)];
  return (
    <Stack gap="sm">
      <Stack gap="xxs">
        <Text variant="section">{formatEntryTitle(line)}</Text>
        <Text variant="caption">{dotted(actionOf(t, line), line.patient_name, when(line.occurred_at))}</Text>
      </Stack>
      <Facts bare facts={[effect]} />
    </Stack>
  );
}

export function CorrectEntryScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity.correct' });
  const { id } = route.params ?? {};
  const leave = useLeave();
  const query = useEntry(id);
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const saving = useSaving({
    onSaved() {
      toast.done(t('done'));
      leave();
    },
    onRefused: (error) => error.status === 409,
  });

  const lines = foldEntries(query.data?.entries ?? []);
  const witnessed = lines.some((line) => line.restricted || line.item.restricted);

  function save() {
    setTried(true);
    if (!reason.trim()) return;
    const label = t('label', { entry: formatEntryTitle(lines[0]) });
    saving.save({ path: `/transactions/${id}/reverse`, body: { reason: reason.trim() }, witnessed, label });
  }

  const footer = query.data && (
    <SaveButton label={t('save')} witnessed={witnessed} busy={saving.busy} onPress={save} />
  );
  return (
    <Screen title={t('title')} unsaved={Boolean(reason)} footer={footer}>
      <NeedsConnection what={t('what')}>
        <Loaded query={query}>
          {() => (
            <>
              {saving.error?.status === 409 && (
                <Notice alert tone="danger">
                  {saving.error.code === 'insufficient_stock' ? t('alreadyUsed') : failureText(saving.error)}
                </Notice>
              )}
              <Panel icon="arrow-undo" title={t('undoes')}>
                {lines.map((line) => (
                  <Undoing key={line.id} line={line} />
                ))}
              </Panel>
              <Panel>
                <ReasonField
                  label={t('why')}
                  reasons={reasonsFor(lines[0]).map((key) => t(`reasons.${key}`))}
                  value={reason}
                  onChange={setReason}
                  error={tried && !reason.trim() && t('common.reason.empty', { keyPrefix: '' })}
                />
              </Panel>
              <Notice>{t('bothStay')}</Notice>
            </>
          )}
        </Loaded>
      </NeedsConnection>
      {saving.witnessStep}
    </Screen>
  );
}
