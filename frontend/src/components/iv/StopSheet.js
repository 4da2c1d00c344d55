import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useMomentReader } from '../../hooks/typedTimes';
import { Choices, ConfirmSheet, MomentField, Notice, Stack, Text, toast } from '../common';
import { useSaving } from '../witness/useSaving';
import { BagContents } from './BagIdentity';

/** Records a stop. It asks for no scan and no witness, and takes the real time if that was earlier. */
export function StopSheet({ bag, visible, onClose, onStopped }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'iv.stop' });
  const online = useOnline();
  const readMoment = useMomentReader();
  const [earlier, setEarlier] = useState(false);
  const [typed, setTyped] = useState({ time: '' });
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
  const yesOrNo = (key) => [false, true].map((value) => ({ value, label: t(`${key}.${value}`) }));

  function stop() {
    setTried(true);
    const at = earlier ? readMoment(typed).value : undefined;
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
      <Choices label={t('when')} options={yesOrNo('earlier')} value={earlier} onChange={setEarlier} />
      {earlier && (
        <MomentField
          label={t('day')}
          value={typed}
          onChange={setTyped}
          showErrors={tried}
          error={error?.fields?.occurred_at}
        />
      )}
      {bag.restricted && (
        <Choices
          label={t('anyLeft')}
          options={yesOrNo('emptied')}
          value={emptied}
          onChange={setEmptied}
          hint={emptied === false && t('leftHint')}
          error={tried && unanswered && t('answerLeft')}
        />
      )}
    </ConfirmSheet>
  );
}
