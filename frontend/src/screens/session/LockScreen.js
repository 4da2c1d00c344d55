import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Hero,
  Icon,
  Inline,
  Message,
  Page,
  Pill,
  Row,
  RowGroup,
  Stack,
  Text,
} from '../../components/common';
import { PeopleStrip } from '../../components/session/PeopleStrip';
import { SessionNotice, UnsentNotices } from '../../components/session/SessionNotices';
import { UnlockPad } from '../../components/session/UnlockPad';
import { useEmailSignIn } from '../../components/session/useEmailSignIn';
import { useOnline } from '../../hooks/connection';
import { useDevicePeople, useUser } from '../../hooks/session';
import { dotted, firstName, initialsOf } from '../../utils/wording';

const CENTRED = { flexGrow: 1, justifyContent: 'center' };

function Unlocking({ person }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'session.lock' });
  const name = firstName(person.name);
  if (!person.has_pin)
    return <Message icon="keypad" title={t('noPinTitle', { name })} message={t('noPin')} />;
  return (
    <Stack style={CENTRED}>
      <UnlockPad person={person} />
    </Stack>
  );
}

function Everyone({ people, onChoose }) {
  const { t } = useTranslation();
  const hasNamesake = (person) => people.some((other) => other !== person && other.name === person.name);
  return (
    <>
      <RowGroup>
        {[...people]
          .sort((a, b) => a.name.localeCompare(b.name))
          .map((person) => (
            <Row
              key={person.id}
              letters={initialsOf(person.name)}
              title={person.name}
              caption={dotted(t(`common.roles.${person.role}`), hasNamesake(person) && person.email)}
              onPress={() => onChoose(person.id)}
            />
          ))}
      </RowGroup>
      <Text variant="caption" align="center">
        {t('session.lock.notListed')}
      </Text>
    </>
  );
}

/** Whoever has signed in on this device comes back, or takes over, with their name and PIN. */
export function LockScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const people = useDevicePeople();
  const byEmail = useEmailSignIn();
  const [chosenId, setChosenId] = useState(useUser()?.id);
  const chosen = people.find(({ id }) => id === chosenId);

  const hero = (
    <Hero>
      <Inline wrap gap="sm" style={CENTRED}>
        {chosen && <Icon name="lock-closed" tone="onSolid" size="inline" />}
        <Text variant="title" tone="onSolid" align="center" role="heading" aria-level={1}>
          {t(chosen ? 'session.lock.title' : 'session.lock.who')}
        </Text>
        {!online && <Pill tone="warning" icon="cloud-offline" label={t('connection.bar.offline')} />}
      </Inline>
      {chosen ? (
        <PeopleStrip people={people} chosen={chosen} onChoose={setChosenId} />
      ) : (
        <Text tone="onSolid" align="center">
          {t('session.lock.whoCaption')}
        </Text>
      )}
    </Hero>
  );
  const kind = chosen?.has_pin ? 'plain' : 'solid';
  return (
    <Page
      hero={hero}
      footer={<ActionButton grow {...byEmail.button} kind={kind} label={t('session.byEmail')} />}
    >
      <SessionNotice problem={byEmail.problem} />
      {chosen ? (
        <Unlocking key={chosen.id} person={chosen} />
      ) : (
        <Everyone people={people} onChoose={setChosenId} />
      )}
      <UnsentNotices />
    </Page>
  );
}
