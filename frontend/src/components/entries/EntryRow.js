import { useNavigation } from '@react-navigation/native';
import { formatChange, quantityParts, secondSigner } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { dotted } from '../../utils/wording';
import { Figure, Inline, Pill, Row, Strong, Text } from '../common';
import { actionOf, amountOf, doseOf, signersOf, signOf, titleOf } from './entryText';

const FLAG_TONES = {
  damaged: 'danger',
  disowned: 'danger',
  disputed: 'danger',
  awaiting: 'restricted',
  corrected: 'warning',
  late: 'warning',
};

export function LineFlags({ line }) {
  const { t } = useTranslation();
  const flags = [
    line.rows.some((row) => row.problem) && 'damaged',
    secondSigner(line).state,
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
  const dose = t(`activity.dose.${given ? outcome : 'planned'}`, { dose: doseOf(given ?? line.dose, line) });
  return line.rest_wasted
    ? t('activity.dose.andWasted', { dose, rest: doseOf(line.rest_wasted, line) })
    : dose;
}

function inCompartment(t, line, at) {
  const dose = dosing(t, line);
  const lots =
    line.lots.length > 0 && t('activity.lots', { count: line.lots.length, lots: line.lots.join(', ') });
  const action = line.patient_name && line.type !== 'dispense' && actionOf(t, line);
  return {
    title: line.patient_name ?? actionOf(t, line),
    caption: dotted(at, action, dose ?? (line.delta ? lots : amountOf(line))),
    signers: signersOf(t, line),
    trailing: <ChangeAndBalance delta={line.delta} balance={line.balance} item={line.item} />,
  };
}

function amongItems(t, line, at, about) {
  const patient = about !== 'patient' && line.patient_name;
  const plainDose = patient && line.type === 'dispense' && !line.iv_id;
  return {
    title: about === 'dose' ? dotted(actionOf(t, line), amountOf(line)) : titleOf(line),
    caption:
      about === 'dose'
        ? dotted(at, dosing(t, line) ?? line.reason)
        : dotted(!plainDose && actionOf(t, line), patient, at, dosing(t, line)),
    signers: signersOf(t, line),
  };
}

/**
 * One line of `foldEntries`, which opens its entry. `about` is what its list is already about: a patient,
 * a dose, or a compartment, whose rows show the change and balance. `dated` is for a list with no day headings.
 */
export function EntryRow({ line, about, dated }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayOf, time, when } = useTimeText();
  const doneAnotherDay = dayOf(line.occurred_at) !== dayOf(line.created_at);
  const at = (dated || doneAnotherDay ? when : time)(line.occurred_at);
  const { caption, signers, ...row } = (about === 'compartment' ? inCompartment : amongItems)(
    t,
    line,
    at,
    about,
  );
  const open = Number(line.account?.open) > 0 && doseOf(line.account.open, line);
  return (
    <Row
      {...row}
      {...(open ? { icon: 'hourglass', tone: 'restricted' } : signOf(line))}
      onPress={() => navigation.push('Entry', { id: line.client_id })}
    >
      <Text variant="caption">
        {open ? `${caption}, ` : caption}
        {open && <Strong tone="restricted">{t('activity.dose.open', { dose: open })}</Strong>}
      </Text>
      <Text variant="caption">{signers}</Text>
      <LineFlags line={line} />
    </Row>
  );
}
