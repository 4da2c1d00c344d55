import { formatDay, readDay, shiftDay, spellDay } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useTimeText } from '../../hooks/timeText';
import { useMomentReader } from '../../hooks/typedTimes';
import { ActionButton } from './ActionButton';
import { CheckRow } from './CheckRow';
import { Choices } from './Choices';
import { Stack } from './Layout';
import { Panel } from './Panel';
import { TextField } from './TextField';

// iOS's number pad has no slash or colon. Android falls back to its usual keyboard.
const TYPED = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none', maxLength: 40 };

/** A half-typed date or time is not yet a mistake, so its problem waits until the field is left. */
function TypedField({ problem, showErrors, error, ...field }) {
  const [left, setLeft] = useState(false);
  const due = field.value ? left || showErrors : showErrors && !field.optional;
  return <TextField {...TYPED} {...field} onBlur={() => setLeft(true)} error={(due && problem) || error} />;
}

/** A date as text that `readDay` reads, echoed in words. `kind` is 'expiry' or 'past'. */
export function DayField({ kind = 'expiry', value, ...field }) {
  const { t } = useTranslation();
  const today = useToday();
  const read = readDay(value ?? '', { today, kind });
  const expired = kind === 'expiry' && read.value < today;
  const echo = read.value && spellDay(read.value);
  return (
    <TypedField
      {...field}
      icon="calendar-outline"
      value={value}
      placeholder={t(`common.day.${kind}Hint`)}
      problem={read.problem && t(`common.day.${read.problem}`)}
      hint={expired ? t('common.day.alreadyExpired', { day: echo }) : echo}
      hintTone={expired ? 'danger' : 'action'}
    />
  );
}

/**
 * A time by the ward's clock. `value` is `{ day, time }` as typed, where no `day` means today;
 * `useMomentReader` reads it. It is a past time unless `ahead`.
 */
export function MomentField({ label, value, onChange, ahead, showErrors, error }) {
  const { t } = useTranslation();
  const today = useToday();
  const { moment } = useTimeText();
  const read = useMomentReader()(value, { ahead });
  const near = formatDay(shiftDay(today, ahead ? 1 : -1));
  const options = [
    { value: undefined, label: t('common.today') },
    { value: near, label: t(ahead ? 'common.tomorrow' : 'common.yesterday') },
    { value: '', label: t('common.time.otherDay') },
  ];
  const typesDay = value.day !== undefined && value.day !== near;
  const setDay = (day) => onChange({ ...value, day });
  return (
    <Stack gap="sm">
      <Choices label={label} options={options} value={typesDay ? '' : value.day} onChange={setDay} />
      {typesDay && (
        <DayField
          label={t('common.time.date')}
          kind={ahead ? 'expiry' : 'past'}
          value={value.day}
          onChange={setDay}
          showErrors={showErrors}
        />
      )}
      <TypedField
        label={t('common.time.time')}
        icon="time-outline"
        placeholder={t('common.time.hint')}
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
        problem={read.timeProblem && t(`common.time.${read.timeProblem}`)}
        showErrors={showErrors}
        error={error}
        hint={read.value && moment(read.value)}
        hintTone="action"
      />
    </Stack>
  );
}

/** For what was done on paper in an outage: a link, until it is needed. Give it what `useLateEntry` gives. */
export function LateEntryField({ entry, showErrors, error }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'common.late' });
  if (!entry.late)
    return <ActionButton kind="plain" label={t('offer')} onPress={() => entry.setLate(true)} />;
  return (
    <Panel gap="sm">
      <CheckRow value label={t('label')} hint={t('hint')} onChange={entry.setLate} />
      <MomentField
        label={t('when')}
        value={entry.typed}
        onChange={entry.setTyped}
        showErrors={showErrors}
        error={error}
      />
    </Panel>
  );
}
