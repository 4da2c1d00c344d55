import { formatDay, formatDose, itemTitle, measureOf, perShownUnit, quantityParts } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { dotted } from '../../utils/wording';
import { CheckRow, Figure, Inline, LotFlag, RestrictedPill, Row, Stack, Strong, Text } from '../common';
import { AllergyLine } from '../patients/PatientIdentity';

/** A problem, or with `mild` a note that stops nothing. */
export function RemarkRow({ remark: { row, message }, mild }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={mild ? 'information' : 'alert'}
      tone={mild ? 'warning' : 'danger'}
      title={row ? t('imports.row', { row }) : t('imports.wholeFile')}
    >
      <Text tone="muted">{message}</Text>
    </Row>
  );
}

export function ProposalRow({ line, restricted, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack style={styles.proposal}>
      <CheckRow
        label={itemTitle(line)}
        hint={dotted(
          t('imports.row', { row: line.row }),
          t(restricted ? 'imports.preview.witnessed' : 'imports.preview.unwitnessed'),
        )}
        value={restricted}
        onChange={onChange}
      />
    </Stack>
  );
}

function Changes({ kind, changes = {} }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports' });
  const shown = (field, value) =>
    field === 'kind' || typeof value === 'boolean' ? t(`values.${value}`) : value || t('values.empty');
  return Object.entries(changes).map(([field, { from, to }]) => (
    <Text key={field} variant="caption">
      {t('preview.change', {
        field: t([`${kind}.fields.${field}`, `fields.${field}`]),
        from: shown(field, from),
      })}
      <Strong>{shown(field, to)}</Strong>
    </Text>
  ));
}

function ItemLine({ line, rowName }) {
  const { t } = useTranslation();
  return (
    <Row
      title={itemTitle(line)}
      pills={<RestrictedPill item={line} />}
      caption={dotted(rowName, t(`imports.values.${line.kind}`), line.form, line.unit, line.code)}
    >
      {Boolean(line.dose_per_unit) && (
        <Text variant="note">
          {t('imports.preview.content', {
            unit: measureOf(line).name,
            dose: formatDose(perShownUnit(line.dose_per_unit, line), line.dose_unit),
          })}
        </Text>
      )}
      <Changes kind="items" changes={line.changes} />
    </Row>
  );
}

function StockLine({ line, rowName, today }) {
  const { t } = useTranslation();
  return (
    <Row
      title={itemTitle(line)}
      pills={<RestrictedPill item={line} />}
      caption={dotted(rowName, [line.storage_unit, line.compartment].filter(Boolean).join(', '))}
      trailing={<Figure variant="heading" {...quantityParts(line.quantity, line)} />}
    >
      <Inline wrap gap="sm">
        {line.lot && <Text variant="caption">{t('common.stock.lot', { lot: line.lot })}</Text>}
        <LotFlag lot={line} today={today} />
      </Inline>
    </Row>
  );
}

function PatientLine({ line, rowName }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.preview' });
  return (
    <Row title={line.name} caption={dotted(rowName, formatDay(line.birth_date), t('mrn', { mrn: line.mrn }))}>
      {line.action === 'add' && <AllergyLine patient={line} />}
      <Changes kind="patients" changes={line.changes} />
    </Row>
  );
}

const LINES = { items: ItemLine, stock: StockLine, patients: PatientLine };

/** One row of the file, as it would be saved. */
export function PlanRow({ kind, ...row }) {
  const { t } = useTranslation();
  const Line = LINES[kind];
  return <Line {...row} rowName={t('imports.row', { row: row.line.row })} />;
}

const useStyles = makeStyles(({ space }) => ({
  proposal: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
