import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledText } from '../../hooks/search';
import { useWitnesses } from '../../hooks/witnessing';
import { dotted, initialsOf } from '../../utils/wording';
import { Choices, Loaded, Message, Pill, Row, RowGroup, SearchField, Sheet } from '../common';

const OTHERS = 'others';
const MOST_CHIPS = 3;
const MOST_ROWS = 30;

function EveryoneSheet({ onChoose, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useWitnesses(useSettledText(typed));
  const rowFor = (person) => (
    <Row
      key={person.id}
      letters={initialsOf(person.name)}
      title={person.name}
      caption={dotted(t(`common.roles.${person.role}`), !person.on_ward && t('witness.otherWard'))}
      pills={!person.has_pin && <Pill tone="warning" label={t('witness.noPin')} />}
      onPress={person.has_pin ? () => onChoose(person) : undefined}
    />
  );
  return (
    <Sheet visible title={t('witness.whoIsIt')} onClose={onClose}>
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

/** The likeliest witnesses as chips, and everyone else behind "Others". */
export function WitnessChoice({ value, onChange }) {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const likely = (useWitnesses().data ?? [])
    .filter((person) => person.on_ward && person.has_pin)
    .slice(0, MOST_CHIPS);
  const people =
    !value || likely.some((person) => person.id === value.id) ? likely : [value, ...likely.slice(0, -1)];
  const options = [
    ...people.map(({ id, name }) => ({ value: id, label: name })),
    { value: OTHERS, label: t('witness.others'), icon: 'search' },
  ];

  function choose(person) {
    setSearching(false);
    onChange(person);
  }
  return (
    <>
      <Choices
        unlabelled
        label={t('witness.whoIsIt')}
        options={options}
        value={value?.id}
        onChange={(id) =>
          id === OTHERS ? setSearching(true) : choose(people.find((person) => person.id === id))
        }
      />
      {searching && <EveryoneSheet onChoose={choose} onClose={() => setSearching(false)} />}
    </>
  );
}
