import { itemTitle, quantityParts, usableQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { Figure, Inline, MOST_LETTERS, Pill, RestrictedPill, Row, Stack, Text } from '../common';

/** "Drug cabinet, A1" */
export const placeName = (compartment) => `${compartment.unit_name}, ${compartment.label}`;

/** A compartment's `label` for a row's caption, or null if the row's disc already shows it. */
export const getCaptionLabel = (label) => (label.length > MOST_LETTERS ? label : null);

/** The same for a ledger entry, dispense or discrepancy. A discrepancy may have no compartment. */
export const formatRecordLocation = ({ unit_name, compartment_label: label }) =>
  label && placeName({ unit_name, label });

/** An item's whole name over a caption, at the head of a card. */
export function ItemHeading({ item, caption = item.form }) {
  return (
    <Stack gap="xxs">
      <Inline wrap spread gap="xs">
        <Text variant="section">{itemTitle(item)}</Text>
        <RestrictedPill item={item} />
      </Inline>
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Stack>
  );
}

/** A compartment in a list to choose from. A restricted balance is left out, since the nurse is about to count it blind. */
export function CompartmentRow({ compartment, today, ...row }) {
  const { t } = useTranslation();
  const { item, label } = compartment;
  const usable = usableQuantity(compartment.lots, today);
  const pills = (
    <>
      <RestrictedPill item={item} />
      {!usable && <Pill tone="danger" label={t('scan.stock.noneUsable')} />}
    </>
  );
  return (
    <Row
      letters={label}
      tone={item.restricted ? 'restricted' : 'action'}
      title={itemTitle(item)}
      caption={dotted(item.form, compartment.unit_name, getCaptionLabel(label))}
      pills={pills}
      trailing={
        usable && !item.restricted ? <Figure variant="heading" {...quantityParts(usable, item)} /> : undefined
      }
      {...row}
    />
  );
}
