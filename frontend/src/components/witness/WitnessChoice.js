import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWitnesses } from '../../hooks/witnessing';
import { Choices, Text } from '../common';
import { ColleagueSheet } from './ColleagueSheet';

const OTHERS = 'others';
const MOST_CHIPS = 8;

/** The ward's own people as chips, and everyone else behind "Others". */
export function WitnessChoice({ onChoose }) {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const witnesses = useWitnesses(undefined, { staleTime: 0 }).data;
  const people = (witnesses ?? []).filter((person) => person.on_ward && person.has_pin);
  const likely = [
    ...people.filter((person) => person.recent),
    ...people.filter((person) => !person.recent),
  ].slice(0, MOST_CHIPS);
  const options = [
    ...likely.map(({ id, name }) => ({ value: id, label: name })),
    { value: OTHERS, label: t('witness.others'), icon: 'search' },
  ];
  return (
    <>
      <Text variant="section">{t('witness.pickName')}</Text>
      <Choices
        unlabelled
        label={t('witness.whoIsIt')}
        options={options}
        hint={witnesses && !people.length ? t('witness.noneOnWard') : undefined}
        onChange={(id) =>
          id === OTHERS ? setSearching(true) : onChoose(likely.find((person) => person.id === id))
        }
      />
      {searching && (
        <ColleagueSheet
          needsPin
          title={t('witness.whoIsIt')}
          onChoose={onChoose}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
