import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ConfirmSheet,
  Facts,
  Notice,
  Pill,
  QueryList,
  Screen,
  Sheet,
  TextField,
  toast,
} from '../../components/common';
import { Statement, StatementRow } from '../../components/witness/Statement';
import { useSessionActions, useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { useDisown, useOwnSignatures } from '../../hooks/witnessing';

const useWords = () => useTranslation(undefined, { keyPrefix: 'witness.mine' }).t;

function SignatureSheet({ signature, onClose, onDisowned }) {
  const t = useWords();
  const { moment } = useTimeText();
  const [confirming, setConfirming] = useState(false);
  const [note, setNote] = useState('');
  const disown = useDisown({ onSuccess: onDisowned, onError: toast.failed });

  if (confirming) {
    const confirm = {
      label: t('confirm'),
      tone: 'danger',
      busy: disown.isPending,
      onPress: () => disown.mutate({ id: signature.id, note }),
    };
    return (
      <ConfirmSheet
        visible
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirm={confirm}
        onClose={onClose}
      >
        <TextField optional multiline label={t('note')} maxLength={2000} value={note} onChange={setNote} />
      </ConfirmSheet>
    );
  }
  const notMe = (
    <ActionButton grow kind="soft" tone="danger" label={t('notMe')} onPress={() => setConfirming(true)} />
  );
  return (
    <Sheet visible title={t('detailTitle')} footer={!signature.disowned_at && notMe} onClose={onClose}>
      <Statement statement={signature.statement} />
      <Facts
        facts={[
          [t('signedAt'), moment(signature.answered_at)],
          [t('signedFor'), signature.requester_name],
          [t('how'), t(`methods.${signature.method}`)],
          signature.disowned_at && [t('disowned'), moment(signature.disowned_at), 'danger'],
        ]}
      />
    </Sheet>
  );
}

export function MySignaturesScreen() {
  const t = useWords();
  const { dayName, dayOf, time } = useTimeText();
  const user = useUser();
  const { refreshUser, signOut } = useSessionActions();
  const [opened, setOpened] = useState(null);

  async function onDisowned() {
    setOpened(null);
    toast.done(t('done'));
    await refreshUser();
  }

  const isPinDisabled = !user.has_pin && Boolean(user.pin_set_at);
  const header = isPinDisabled && (
    <Notice
      tone="restricted"
      icon="keypad"
      title={t('stoppedTitle')}
      action={{ label: t('signOut'), onPress: () => signOut().catch(toast.failed) }}
    >
      {t('stoppedMessage')}
    </Notice>
  );

  const renderRow = (signature) => (
    <StatementRow
      icon="shield-checkmark"
      statement={signature.statement}
      detail={t('detail', { time: time(signature.answered_at), name: signature.requester_name })}
      pills={signature.disowned_at && <Pill tone="danger" label={t('disowned')} />}
      onPress={() => setOpened(signature)}
    />
  );
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} scroll={false}>
      <QueryList
        query={useOwnSignatures()}
        header={header}
        headingOf={(signature) => dayName(dayOf(signature.answered_at))}
        renderRow={renderRow}
        empty={{
          icon: 'shield-checkmark',
          tone: 'restricted',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
      {opened && (
        <SignatureSheet signature={opened} onClose={() => setOpened(null)} onDisowned={onDisowned} />
      )}
    </Screen>
  );
}
