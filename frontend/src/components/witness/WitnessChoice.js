import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledText } from '../../hooks/search';
import { useWitnesses } from '../../hooks/witnessing';
import { dotted, initialsOf } from '../../utils/wording';
import { Choices, Loaded, Message, Pill, Row, RowGroup, SearchField, Sheet, Text } from '../common';

const OTHERS = 'others';
const MOST_CHIPS = 8;
const MOST_ROWS = 30;

/** Searches every active colleague. With `needsPin`, those who cannot sign cannot be chosen. */
export function ColleagueSheet({ title, needsPin, onChoose, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useWitnesses(useSettledText(typed));
  const rowFor = (person) => (
    <Row
      key={person.id}
      letters={initialsOf(person.name)}
      title={person.name}
      caption={dotted(t(`common.roles.${person.role}`), !person.on_ward && t('witness.otherWard'))}
      pills={needsPin && !person.has_pin && <Pill tone="warning" label={t('witness.noPin')} />}
      onPress={person.has_pin || !needsPin ? () => onChoose(person) : undefined}
    />
  );
  return (
    <Sheet visible title={title} onClose={onClose}>
      <SearchField label={t('witness.search')} value={typed} onChange={setTyped} />
      <Loaded compact query={query}>
        {(people) =>
          people.length ? (
            <RowGroup>{people.slice(0, MOST_ROWS).map(rowFor)}</RowGroup>
          ) : (
            <Message
              compact
              icon="people"
              title={t('witness.nobodyTitle')}
              message={t('witness.nobodyMessage')}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}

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
