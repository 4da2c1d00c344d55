import { formatDay, readDay, shiftDay } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { ActionButton, Choices, DayField, Sheet } from '../common';

const monthStart = (day) => `${day.slice(0, -2)}01`;

const PERIODS = {
  today: (today) => ({ from: today, to: today }),
  week: (today) => ({ from: shiftDay(today, -6), to: today }),
  month: (today) => ({ from: monthStart(today), to: today }),
  lastMonth: (today) => PERIODS.month(shiftDay(monthStart(today), -1)),
};

/** Calls `onChoose({ from, to, label })`. */
export function PeriodSheet({ onChoose, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'register.period' });
  const today = useToday();
  const [typed, setTyped] = useState({ from: '', to: '' });
  const [tried, setTried] = useState(false);
  const read = (text) => readDay(text, { today, kind: 'past' }).value;
  const from = read(typed.from);
  const to = typed.to ? read(typed.to) : today;

  function show() {
    setTried(true);
    if (from <= to) onChoose({ from, to, label: t('between', { from: formatDay(from), to: formatDay(to) }) });
  }

  const field = (name) => ({
    kind: 'past',
    label: t(name),
    value: typed[name],
    onChange: (text) => setTyped({ ...typed, [name]: text }),
    showErrors: tried,
  });
  return (
    <Sheet
      visible
      title={t('title')}
      onClose={onClose}
      footer={<ActionButton grow label={t('show')} onPress={show} />}
    >
      <Choices
        unlabelled
        label={t('title')}
        options={Object.keys(PERIODS).map((value) => ({ value, label: t(value) }))}
        onChange={(period) => onChoose({ ...PERIODS[period](today), label: t(period) })}
      />
      <DayField {...field('from')} />
      <DayField {...field('to')} optional error={to < from && t('backwards')} />
    </Sheet>
  );
}
