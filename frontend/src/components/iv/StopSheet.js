import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useMomentReader } from '../../hooks/typedTimes';
import { Choices, ConfirmSheet, Notice, Stack, Text, toast } from '../common';
import { useSaving } from '../witness/useSaving';
import { BagContents } from './BagIdentity';
import { NowOrEarlier } from './NowOrEarlier';

/** Records a stop. It asks for no scan and no witness, and takes the real time if that was earlier. */
export function StopSheet({ bag, visible, onClose, onStopped }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.stop' });
  const online = useOnline();
  const readMoment = useMomentReader();
  const [earlier, setEarlier] = useState();
  const [emptied, setEmptied] = useState();
  const [tried, setTried] = useState(false);
  const { save, busy, error } = useSaving({
    onRefused: (refusal) => Boolean(refusal.fields?.occurred_at),
    onSaved({ data }) {
      toast.done(t('done'));
      onStopped(data);
    },
  });
  const unanswered = bag.restricted && emptied === undefined;

  function stop() {
    setTried(true);
    const at = earlier && readMoment(earlier).value;
    if (unanswered || (earlier && !at)) return;
    const body = { action: 'stop', emptied, occurred_at: at };
    save({ path: `/iv/${bag.id}/administer`, body, label: t('label', { code: bag.label_code }) });
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('title')}
      onClose={onClose}
      confirm={{ label: t('confirm'), busy, disabled: !online, onPress: stop }}
    >
      {!online && (
        <Notice alert tone="warning" icon="cloud-offline">
          {t('offline')}
        </Notice>
      )}
      <Stack gap="none">
        <Text variant="heading">{bag.patient.name}</Text>
        <BagContents bag={bag} />
      </Stack>
      <NowOrEarlier
        label={t('when')}
        value={earlier}
        onChange={setEarlier}
        showErrors={tried}
        error={error?.fields?.occurred_at}
      />
      {bag.restricted && (
        <Choices
          label={t('anyLeft')}
          options={[true, false].map((value) => ({ value, label: t(`emptied.${value}`) }))}
          value={emptied}
          onChange={setEmptied}
          hint={emptied === false && t('leftHint')}
          error={tried && unanswered && t('answerLeft')}
        />
      )}
    </ConfirmSheet>
  );
}
