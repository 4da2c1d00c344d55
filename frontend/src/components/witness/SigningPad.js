import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Inline, Message, PinPad, Stack } from '../common';
import { destroyedIn } from './statementText';

/**
 * The PIN that signs a statement. Waste is the easiest way to take a drug unseen, so the signer is first
 * asked whether they saw it destroyed.
 */
export function SigningPad({ statement, onNotSeen, ...pad }) {
  const { t } = useTranslation();
  const [seen, setSeen] = useState(false);
  const destroyed = destroyedIn(t, statement);
  if (!destroyed || seen) return <PinPad {...pad} />;
  return (
    <Stack>
      <Message compact icon="eye" tone="restricted" title={t('witness.sawDestroyed', { destroyed })} />
      <Inline align="stretch">
        <ActionButton grow kind="soft" tone="restricted" label={t('witness.notSeen')} onPress={onNotSeen} />
        <ActionButton grow tone="restricted" label={t('witness.seen')} onPress={() => setSeen(true)} />
      </Inline>
    </Stack>
  );
}
