import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ConfirmSheet,
  Loaded,
  Message,
  Screen,
  TextField,
  toast,
} from '../../components/common';
import { OwnSigningPad } from '../../components/witness/OwnSigningPad';
import { SigningHero } from '../../components/witness/Statement';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { useAnswerCountersignature, useCountersignatures } from '../../hooks/witnessing';

export function CountersignScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'witness.countersign' });
  const { when } = useTimeText();
  const { id } = route.params;
  const query = useCountersignatures();
  const entry = query.data?.find((candidate) => candidate.id === id);
  const own = entry?.requester_id === useUser().id;
  const [disputing, setDisputing] = useState(false);
  const [note, setNote] = useState('');

  const finish = (words) => () => {
    toast.done(t(words));
    navigation.goBack();
  };
  const signing = useAnswerCountersignature({ onSuccess: finish('signed') });
  const dispute = useAnswerCountersignature({ onSuccess: finish('disputed'), onError: toast.failed });

  function body() {
    if (!entry)
      return <Message icon="checkmark" tone="success" title={t('goneTitle')} message={t('goneMessage')} />;
    if (own)
      return (
        <Message compact icon="people" tone="restricted" title={t('ownTitle')} message={t('ownMessage')} />
      );
    return (
      <OwnSigningPad
        signing={signing}
        statement={entry.statement}
        prompt={t('prompt')}
        onComplete={(pin) => signing.mutate({ id, answer: 'sign', pin })}
      />
    );
  }

  return (
    <Screen
      heroTone="restricted"
      hero={
        <SigningHero
          title={t('title')}
          subtitle={entry && t('subtitle', { name: entry.requester_name, when: when(entry.created_at) })}
          statement={entry?.statement}
          onBack={navigation.goBack}
        />
      }
      footer={
        entry &&
        !own && (
          <ActionButton
            grow
            kind="soft"
            tone="danger"
            label={t('dispute')}
            onPress={() => setDisputing(true)}
          />
        )
      }
    >
      <Loaded query={query}>{body}</Loaded>
      <ConfirmSheet
        visible={disputing}
        title={t('disputeTitle')}
        message={t('disputeMessage')}
        confirm={{
          label: t('confirmDispute'),
          tone: 'danger',
          disabled: !note.trim(),
          busy: dispute.isPending,
          onPress: () => dispute.mutate({ id, answer: 'dispute', note }),
        }}
        onClose={() => setDisputing(false)}
      >
        <TextField multiline label={t('note')} maxLength={2000} value={note} onChange={setNote} />
      </ConfirmSheet>
    </Screen>
  );
}
