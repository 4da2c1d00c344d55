import { useNavigation } from '@react-navigation/native';
import { formatChange, itemTitle, quantityParts, secondSigner } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { currentTime } from '../../services/clock';
import { dotted } from '../../utils/wording';
import { Figure, Inline, Pill, Row, Strong, Text } from '../common';
import { actionOf, amountOf, countDiffered, formatEntryDose, signersOf, signOf } from './entryText';

const FLAG_TONES = {
  damaged: 'danger',
  disowned: 'danger',
  disputed: 'danger',
  countDiffered: 'danger',
  awaiting: 'restricted',
  corrected: 'warning',
  late: 'warning',
};

export function LineFlags({ line }) {
  const { t } = useTranslation();
  const flags = [
    line.rows.some((row) => row.problem) && 'damaged',
    secondSigner(line).state,
    countDiffered(line) && 'countDiffered',
    line.reversed_by && 'corrected',
    line.late && 'late',
  ].filter((flag) => FLAG_TONES[flag]);
  if (!flags.length) return null;
  return (
    <Inline wrap gap="xs">
      {flags.map((flag) => (
        <Pill key={flag} tone={FLAG_TONES[flag]} label={t(`activity.flags.${flag}`)} />
      ))}
    </Inline>
  );
}

export const ChangeAndBalance = ({ delta, balance, item }) => (
  <Figure amount={formatChange(delta, item)} unit={quantityParts(balance, item).amount} />
);

/** Only a register's lines know what became of a dose. Others say what it was drawn up as. */
function dosing(t, line) {
  if (line.type !== 'dispense' || !line.restricted || !line.dose) return null;
  const given = line.reversed_by || line.iv_id ? undefined : line.account?.given;
  const outcome = given === '0' ? 'notGiven' : 'given';
  const dose = t(`activity.dose.${given ? outcome : 'planned'}`, {
    dose: formatEntryDose(given ?? line.dose, line),
  });
  return line.rest_wasted
    ? t('activity.dose.andWasted', { dose, rest: formatEntryDose(line.rest_wasted, line) })
    : dose;
}

function inCompartment(t, line, at) {
  const lots =
    line.lots.length > 0 && t('activity.lots', { count: line.lots.length, lots: line.lots.join(', ') });
  const action = line.patient_name && line.type !== 'dispense' && actionOf(t, line);
  return {
    title: line.patient_name ?? actionOf(t, line),
    what: dotted(at, action, dosing(t, line) ?? (line.delta ? lots : amountOf(line))),
    who: signersOf(t, line),
    trailing: <ChangeAndBalance delta={line.delta} balance={line.balance} item={line.item} />,
  };
}

function amongItems(t, line, at, patient) {
  const plainDose = patient && line.type === 'dispense' && !line.iv_id;
  const [amount, ...unit] = amountOf(line).split(/\s/);
  return {
    title: itemTitle(line.item),
    what: dotted(!plainDose && actionOf(t, line), patient, dosing(t, line)),
    who: dotted(at, signersOf(t, line)),
    trailing: <Figure variant="heading" amount={amount} unit={unit.join(' ')} />,
    ...(line.restricted && line.type === 'dispense' && { tone: 'restricted' }),
  };
}

const LAYOUTS = {
  ward: (t, line, at) => amongItems(t, line, at, line.patient_name),
  patient: amongItems,
  compartment: inCompartment,
  dose: (t, line, at) => ({
    title: dotted(actionOf(t, line), amountOf(line)),
    what: dotted(at, dosing(t, line) ?? line.reason),
    who: signersOf(t, line),
  }),
};

/**
 * One line of `foldEntries`, which opens its entry. `about` is what its list is already about: a patient,
 * a dose, or a compartment, whose rows show the change and balance. `dated` is for a list with no day headings.
 */
export function EntryRow({ line, about = 'ward', dated }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayOf, time, when } = useTimeText();
  const impliedDay = dayOf(dated ? currentTime() : line.created_at);
  const at = (dayOf(line.occurred_at) === impliedDay ? time : when)(line.occurred_at);
  const { what, who, ...row } = LAYOUTS[about](t, line, at);
  const open = Number(line.account?.open) > 0 && formatEntryDose(line.account.open, line);
  return (
    <Row
      {...(open ? { icon: 'hourglass', tone: 'restricted' } : signOf(line))}
      {...row}
      onPress={() => navigation.push('Entry', { id: line.client_id })}
    >
      <Text variant="caption">
        {open ? `${what}, ` : what}
        {open && <Strong tone="restricted">{t('activity.dose.open', { dose: open })}</Strong>}
      </Text>
      <Text variant="caption">{who}</Text>
      <LineFlags line={line} />
    </Row>
  );
}
