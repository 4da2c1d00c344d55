import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettledText } from '../../hooks/search';
import { useWitnesses } from '../../hooks/witnessing';
import { dotted, initialsOf } from '../../utils/wording';
import { Loaded, Message, Pill, Row, RowGroup, SearchField, Sheet } from '../common';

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
