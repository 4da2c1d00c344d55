import { userStatus } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonAction } from '../../hooks/people';
import { useUser } from '../../hooks/session';
import { ConfirmSheet, Row, RowGroup, Section, toast } from '../common';
import { EraseSheet } from './EraseSheet';

const ACTIONS = [
  { name: 'resend', icon: 'paper-plane', offered: (person) => userStatus(person) === 'invited' },
  { name: 'clearPin', icon: 'keypad', tone: 'restricted', offered: (person) => person.has_pin },
  { name: 'endSessions', icon: 'log-out', offered: (person) => userStatus(person) === 'active' },
  { name: 'deactivate', icon: 'pause', tone: 'warning', offered: (person) => person.active },
  { name: 'reactivate', icon: 'play', tone: 'success', offered: (person) => !person.active },
  { name: 'erase', icon: 'trash', tone: 'danger', offered: () => true },
];

/** What an admin can do to an account. Each says what will happen, and asks first. */
export function PersonActions({ person }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const isOneself = useUser().id === person.id;
  const [asked, setAsked] = useState(null);
  const words = (action, part) => t(`actions.${action}.${part}`, { name: person.name, email: person.email });
  const acting = usePersonAction(person.id, {
    onSuccess: (after, action) =>
      after.invitation_sent === false
        ? toast.failed(t('person.notMailed'))
        : toast.done(words(action, 'done')),
    onError: toast.failed,
    onSettled: () => setAsked(null),
  });
  const Question = asked === 'erase' ? EraseSheet : ConfirmSheet;

  return (
    <Section title={t('actions.title')}>
      <RowGroup>
        {ACTIONS.filter(({ offered }) => offered(person)).map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={words(name, 'title')}
            caption={words(name, 'caption')}
            onPress={() => setAsked(name)}
          />
        ))}
      </RowGroup>
      {asked && (
        <Question
          visible
          person={person}
          title={words(asked, 'question')}
          message={[isOneself && t('actions.oneself'), asked !== 'erase' && words(asked, 'effect')]
            .filter(Boolean)
            .join(' ')}
          confirm={{
            label: words(asked, 'confirm'),
            busy: acting.isPending,
            onPress: () => acting.mutate(asked),
          }}
          onClose={() => setAsked(null)}
        />
      )}
    </Section>
  );
}
