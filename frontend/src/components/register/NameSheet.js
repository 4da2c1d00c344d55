import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegisterNames } from '../../hooks/registers';
import { useSettledText } from '../../hooks/search';
import { initialsOf } from '../../utils/wording';
import { Loaded, Message, Notice, Row, RowGroup, SearchField, Sheet } from '../common';
import { identityLine } from '../patients/PatientIdentity';

const MOST_NAMES = 30;

/** Chooses among the `list` (patients or people) who appear in a register, and calls `onChoose({ id, label })`. */
export function NameSheet({ book, list, params, onChoose, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useRegisterNames(book, list, { ...params, q: useSettledText(typed), limit: MOST_NAMES });
  const row = (person) => (
    <Row
      key={person.id}
      letters={initialsOf(person.name)}
      title={person.name}
      caption={person.role ? t(`common.roles.${person.role}`) : identityLine(t, person)}
      onPress={() => onChoose({ id: person.id, label: person.name })}
    />
  );
  return (
    <Sheet visible title={t(`register.${list}.title`)} onClose={onClose}>
      <SearchField label={t(`register.${list}.search`)} value={typed} onChange={setTyped} />
      <Loaded compact query={query}>
        {(names) =>
          names.length ? (
            <RowGroup>{names.map(row)}</RowGroup>
          ) : (
            <Message
              compact
              icon="search"
              title={t('register.nobodyTitle')}
              message={t('register.nobodyMessage')}
            />
          )
        }
      </Loaded>
      {query.data?.length > 0 && (!typed || query.hasNextPage) && <Notice>{t('register.moreNames')}</Notice>}
    </Sheet>
  );
}
