import { Refusal } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { failureText } from '../../utils/failureText';
import { firstName } from '../../utils/wording';
import { ActionButton, Notice, Overlay, Page, toast } from '../common';
import { RequestProgress } from './RequestProgress';
import { SigningPad } from './SigningPad';
import { SigningHero } from './Statement';
import { useRemoteWitness } from './useRemoteWitness';
import { WitnessChoice } from './WitnessChoice';

// Refusals that another try here can mend. Any other is about the form, and goes back to it.
const ABOUT_THE_WITNESS = /pin|witness|approval/;

/** The witness step: a PIN on this device, or a request to the colleague's own. `sign(witness)` saves the call. */
export function WitnessStep({ call, statement, sign, onRefused, onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const [witness, setWitness] = useState(null);
  const [attempt, setAttempt] = useState({});
  const remote = useRemoteWitness(call, (id) => submit({ request_id: id }));

  async function submit(signature) {
    setAttempt({ busy: true });
    try {
      await sign(signature);
    } catch (error) {
      const refused = error instanceof Refusal;
      if (refused && !ABOUT_THE_WITNESS.test(error.code)) return onRefused(error);
      toast.failed(error);
      if (refused) remote.withdraw();
      setAttempt({ problem: failureText(error), again: !refused && signature });
    }
  }

  function close() {
    if (attempt.busy) return;
    remote.withdraw();
    onClose();
  }

  function choose(person) {
    setWitness(person);
    setAttempt({});
  }

  function notSeen() {
    toast.note(t('witness.notSeenAdvice'));
    close();
  }

  const name = witness && firstName(witness.name);
  const ask = {
    icon: 'paper-plane-outline',
    label: witness ? t('witness.sendTo', { name }) : t('witness.send'),
    disabled: !witness?.on_ward || attempt.busy,
    busy: remote.asking,
    onPress: () => remote.ask(witness),
  };
  const fallBack = {
    icon: 'keypad-outline',
    label: t('witness.usePin'),
    busy: attempt.busy,
    onPress: remote.withdraw,
  };
  const retry = {
    kind: 'solid',
    icon: 'refresh',
    label: t('common.retry'),
    onPress: () => submit(attempt.again),
  };

  return (
    <Overlay visible label={t('witness.title')} onClose={close}>
      <Page
        heroTone="restricted"
        hero={
          <SigningHero
            title={t(remote.request ? 'witness.sentTitle' : 'witness.title')}
            subtitle={t('witness.asks', { name: user.name })}
            statement={statement}
            onBack={close}
          />
        }
        footer={
          <ActionButton
            grow
            kind="soft"
            {...((attempt.again && retry) || (remote.request && fallBack) || ask)}
          />
        }
      >
        {attempt.again && (
          <Notice alert tone="warning" title={t('witness.noAnswerTitle')}>
            {t('witness.noAnswer')}
          </Notice>
        )}
        {remote.request && !attempt.again && <RequestProgress side="requester" request={remote.request} />}
        {!remote.request && !attempt.again && (
          <>
            <WitnessChoice value={witness} onChange={choose} />
            <SigningPad
              key={witness?.id}
              statement={statement}
              prompt={witness ? t('witness.enterPin', { name }) : t('witness.pickName')}
              error={attempt.problem}
              busy={attempt.busy}
              disabled={!witness}
              onComplete={(pin) => submit({ user_id: witness.id, pin })}
              onNotSeen={notSeen}
            />
          </>
        )}
      </Page>
    </Overlay>
  );
}
