import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../common';
import { NameSheet } from './NameSheet';
import { PeriodSheet } from './PeriodSheet';

const ICONS = { period: 'calendar-outline', patients: 'bed-outline', people: 'person-outline' };
const NAMES = Object.keys(ICONS);

/** The query that `filters` amount to. */
export const paramsOf = (book, { period, patients, people }) => ({
  item_id: book.itemId,
  from: period?.from,
  to: period?.to,
  patient_id: patients?.id,
  user_id: people?.id,
});

/** A chip for each filter. One that is off asks for its value, and one that is on turns off. */
export function RegisterFilters({ book, filters, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'register' });
  const [asking, setAsking] = useState(null);
  const active = NAMES.filter((name) => filters[name]);

  function toggle(names) {
    const added = names.find((name) => !filters[name]);
    if (added) setAsking(added);
    else onChange(Object.fromEntries(names.map((name) => [name, filters[name]])));
  }

  const sheet = {
    onClose: () => setAsking(null),
    onChoose(choice) {
      onChange({ ...filters, [asking]: choice });
      setAsking(null);
    },
  };
  return (
    <>
      <Choices
        multiple
        unlabelled
        label={t('filters')}
        options={NAMES.map((name) => ({
          value: name,
          icon: ICONS[name],
          label: filters[name]?.label ?? t(`${name}.chip`),
        }))}
        value={active}
        onChange={toggle}
      />
      {asking === 'period' && <PeriodSheet {...sheet} />}
      {asking && asking !== 'period' && (
        <NameSheet {...sheet} book={book} list={asking} params={paramsOf(book, { period: filters.period })} />
      )}
    </>
  );
}
