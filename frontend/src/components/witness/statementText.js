import {
  formatChange,
  formatDay,
  formatDose,
  formatQuantity,
  itemTitle,
  quantityParts,
  sumOfDoses,
  totalQuantity,
} from '@twinlatch/rules';
import { placeName } from '../stock/ItemIdentity';

const unique = (values) => [...new Set(values.filter(Boolean))];

/** A statement's lines, gathered by item. */
export function partsOf(statement) {
  return unique(statement.map((line) => line.item_id)).map((id) => {
    const lines = statement.filter((line) => line.item_id === id);
    return { id, item: lines[0].item, lines };
  });
}

const placeOf = ({ compartment }) => compartment && placeName(compartment);

/** Doses where the lines have them, and otherwise stock units. */
const amountOf = (lines, item) =>
  lines.every((line) => line.dose)
    ? formatDose(sumOfDoses(lines), item.dose_unit)
    : formatQuantity(totalQuantity(lines), item);

/** "Morphine 10 mg/mL × 1 ampoule" */
export function partTitle({ item, lines }) {
  const moved = lines.filter(
    (line) => line.quantity && (line.type === 'transfer' ? line.delta < 0 : line.delta),
  );
  return moved.length
    ? `${itemTitle(item)} ×\u00a0${formatQuantity(totalQuantity(moved), item)}`
    : itemTitle(item);
}

export function actionName(t, [line]) {
  if (line.type === 'reversal')
    return t('witness.correctionOf', { action: t(`witness.actions.${line.reverses}`).toLowerCase() });
  return t(`witness.actions.${line.type}`);
}

function movementFacts(t, { item, lines }) {
  const where = (test) => lines.filter(test);
  const [given, wasted] = ['dispense', 'waste'].map((type) => where((line) => line.type === type));
  const change = where((line) => ['count_adjust', 'reversal', 'found'].includes(line.type)).reduce(
    (sum, line) => sum + (line.delta ?? 0),
    0,
  );
  const lots = unique(
    lines.map(({ lot, expiry }) => lot && (expiry ? `${lot} · ${formatDay(expiry)}` : lot)),
  );
  const places = (test) => unique(where(test).map(placeOf)).join('\n');
  return [
    given[0]?.dose && [t('witness.facts.toGive'), amountOf(given, item)],
    wasted.length && [t('witness.facts.destroyed'), amountOf(wasted, item), 'restricted'],
    wasted.some((line) => line.not_given) && [t('witness.facts.dose'), t('witness.facts.notGiven')],
    change && [
      t(lines[0].type === 'found' ? 'witness.facts.difference' : 'witness.facts.change'),
      `${formatChange(change, item)} ${quantityParts(change, item).unit}`,
    ],
    [t('witness.facts.lot'), lots.join('\n')],
    [t('witness.facts.from'), places((line) => line.quantity && line.delta < 0)],
    [t('witness.facts.into'), places((line) => line.quantity && line.delta > 0)],
    [t('witness.facts.in'), places((line) => !line.quantity && line.counted === undefined)],
  ];
}

const bagFacts = (t, { label_code: code, left_ml: left, volume_ml: volume }) => [
  [t('witness.facts.bag'), code],
  left && [t('witness.facts.leftInBag'), t('witness.facts.partOfBag', { left, volume }), 'restricted'],
];

/** Everything that a signer is told about one item, as Facts. `moment` words a time. */
export function partFacts(t, part, moment) {
  const { item, lines } = part;
  const counts = lines.filter((line) => line.counted !== undefined);
  return [
    ...bagFacts(t, lines[0]),
    ...movementFacts(t, part),
    ...counts.map((line) => [
      t('witness.facts.counted', { place: line.quantity ? line.compartment.label : placeOf(line) }),
      formatQuantity(line.counted, item),
    ]),
    lines[0].type === 'unrestrict' && [t('witness.facts.fromNow'), t('witness.facts.noWitness'), 'danger'],
    [t('witness.facts.reason'), unique(lines.map((line) => line.reason)).join('\n')],
    lines[0].occurred_at && [t('witness.facts.doneAt'), moment(lines[0].occurred_at), 'warning'],
  ];
}

/** "6 mg of Morphine", or '' if the statement wastes nothing. */
export const destroyedIn = (t, statement) =>
  partsOf(statement.filter((line) => line.type === 'waste'))
    .map(({ item, lines }) => t('witness.amountOf', { amount: amountOf(lines, item), item: item.name }))
    .join(', ');
