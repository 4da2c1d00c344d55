import { Refusal } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const page = useRef(null);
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
      if (refused) {
        toast.failed(error);
        remote.withdraw();
      }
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
  const stage = (attempt.again && 'unanswered') || (remote.request && 'sent') || (witness ? 'pin' : 'name');
  const footers = {
    pin: (
      <>
        <ActionButton
          kind="soft"
          label={t('witness.change')}
          disabled={attempt.busy}
          onPress={() => choose(null)}
        />
        {witness?.on_ward && (
          <ActionButton
            grow
            kind="soft"
            icon="paper-plane-outline"
            label={t('witness.sendTo', { name })}
            disabled={attempt.busy}
            busy={remote.asking}
            onPress={() => remote.ask(witness)}
          />
        )}
      </>
    ),
    sent: (
      <ActionButton
        grow
        kind="soft"
        icon="keypad-outline"
        label={t('witness.usePin')}
        busy={attempt.busy}
        onPress={remote.withdraw}
      />
    ),
    unanswered: (
      <ActionButton grow icon="refresh" label={t('common.retry')} onPress={() => submit(attempt.again)} />
    ),
  };
  const title = t(stage === 'sent' ? 'witness.sentTitle' : 'witness.title');

  return (
    <Overlay visible label={t('witness.title')} onClose={close}>
      <Page
        heroTone="restricted"
        hero={
          <SigningHero
            title={title}
            subtitle={t('witness.asks', { name: user.name })}
            statement={statement}
            onBack={close}
          />
        }
        footer={footers[stage]}
        scrollRef={page}
      >
        {stage === 'name' && <WitnessChoice onChoose={choose} />}
        {stage === 'pin' && (
          // On a small phone the statement fills the screen, and the keys must come into view.
          <View onLayout={() => page.current?.scrollToEnd()}>
            <SigningPad
              statement={statement}
              prompt={t('witness.enterPin', { name })}
              error={attempt.problem}
              busy={attempt.busy}
              onComplete={(pin) => submit({ user_id: witness.id, pin })}
              onNotSeen={notSeen}
            />
          </View>
        )}
        {stage === 'sent' && <RequestProgress side="requester" request={remote.request} />}
        {stage === 'unanswered' && (
          <Notice alert tone="warning" title={t('witness.noAnswerTitle')}>
            {t('witness.noAnswer')}
          </Notice>
        )}
      </Page>
    </Overlay>
  );
}
