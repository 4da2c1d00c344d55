import { useTranslation } from 'react-i18next';
import { Facts, Inline, Panel, Rule, Stack, Text } from '../common';

const OUTCOMES = { added: 'success', changed: 'action', unchanged: 'text', problems: 'danger' };

/** What an import does, in figures. `declined` is how many proposals to restrict were turned down. */
export function Totals({ kind, summary, declined }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports.totals' });
  const figure = (count) => t('figure', { figure: count });
  const fact = (name, count, tone) => count > 0 && [t(name), figure(count), tone];
  const facts = [
    fact('quantity', summary.quantity),
    fact('units', summary.units),
    fact('compartments', summary.compartments),
    fact(kind === 'stock' ? 'restrictedLots' : 'restricted', summary.restricted, 'restricted'),
    fact('proposed', summary.proposed - declined, 'restricted'),
    fact('expired', summary.expired, 'danger'),
  ].filter(Boolean);
  const outcomes = Object.entries(OUTCOMES).filter(
    ([name]) => summary[name] || ['added', 'unchanged'].includes(name),
  );

  return (
    <Panel>
      <Inline gap="xs" align="flex-start">
        {outcomes.map(([name, tone]) => (
          <Stack key={name} accessible grow gap="none" align="center">
            <Text variant="figure" tone={summary[name] ? tone : 'muted'}>
              {figure(summary[name])}
            </Text>
            <Text variant="caption" align="center">
              {t(name)}
            </Text>
          </Stack>
        ))}
      </Inline>
      {facts.length > 0 && (
        <>
          <Rule />
          <Facts bare facts={facts} />
        </>
      )}
    </Panel>
  );
}
