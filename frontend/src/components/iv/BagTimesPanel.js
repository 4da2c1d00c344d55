import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { ActionButton, Choices, Inline, MomentField, Panel, Rule, Text } from '../common';
import { ColleagueSheet } from '../witness/ColleagueSheet';
import { NowOrEarlier } from './NowOrEarlier';
import { BAG_HOURS, TYPED_EXPIRY } from './useBagTimes';

const useWords = () => useTranslation(undefined, { keyPrefix: 'iv.times' }).t;

function PreparedFields({ times: { typed, change }, showErrors }) {
  const t = useWords();
  const user = useUser();
  const { preparer, earlier } = typed;
  const [open, setOpen] = useState(Boolean(earlier) || preparer.id !== user.id);
  const [searching, setSearching] = useState(false);

  if (!open) {
    return (
      <Inline spread>
        <Text tone="muted">{t('byYouNow')}</Text>
        <ActionButton
          kind="plain"
          label={t('change')}
          spoken={t('changePrepared')}
          onPress={() => setOpen(true)}
        />
      </Inline>
    );
  }
  function choose(person) {
    setSearching(!person);
    if (person) change({ preparer: person });
  }
  const people = preparer.id === user.id ? [user] : [user, preparer];
  return (
    <>
      <Choices
        label={t('by')}
        options={[
          ...people.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('colleague'), icon: 'search' },
        ]}
        value={preparer.id}
        onChange={(id) => choose(people.find((person) => person.id === id))}
      />
      <NowOrEarlier
        label={t('when')}
        value={earlier}
        onChange={(value) => change({ earlier: value })}
        showErrors={showErrors}
      />
      {searching && <ColleagueSheet title={t('who')} onChoose={choose} onClose={() => setSearching(false)} />}
    </>
  );
}

export function BagTimesPanel({ times, lots, showErrors }) {
  const t = useWords();
  const { moment } = useTimeText();
  const { typed, change } = times;
  const { problem, shortened, fields } = times.read(lots);
  const isTyped = typed.hours === TYPED_EXPIRY;
  const error = problem && showErrors && t(`problems.${problem}`);
  return (
    <Panel gap="sm">
      <Choices
        label={t('life')}
        options={[
          ...BAG_HOURS.map((hours) => ({ value: hours, label: t('hours', { hours }) })),
          { value: TYPED_EXPIRY, label: t('typed') },
        ]}
        value={typed.hours}
        onChange={(hours) => change({ hours })}
        error={!isTyped && error}
        hint={
          !isTyped && fields && t(shortened ? 'shortened' : 'expires', { when: moment(fields.expires_at) })
        }
        hintTone={shortened ? 'warning' : 'action'}
      />
      {isTyped && (
        <MomentField
          ahead
          label={t('expiryDay')}
          value={typed.expires}
          onChange={(expires) => change({ expires })}
          showErrors={showErrors}
          error={error}
        />
      )}
      <Rule />
      <PreparedFields times={times} showErrors={showErrors} />
    </Panel>
  );
}
