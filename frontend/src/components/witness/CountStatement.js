import { itemTitle, quantityParts } from '@twinlatch/rules';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/wording';
import { Figure, Inline, Panel, Rule, Stack, Text } from '../common';
import { actionName } from './statementText';

export const isCount = (statement) => statement.every((line) => ['count', 'handover'].includes(line.type));

/** A count is read against the shelves, so it is one short line for each compartment. */
export function CountStatement({ statement }) {
  const { t } = useTranslation();
  return (
    <Panel gap="sm">
      <Text variant="section">{dotted(actionName(t, statement), statement[0].compartment.unit_name)}</Text>
      {statement.map(({ compartment_id: id, compartment, item, counted }) => (
        <Fragment key={id}>
          <Rule />
          <Inline>
            <Stack grow gap="none">
              <Text variant="label">{itemTitle(item)}</Text>
              <Text variant="caption">{dotted(compartment.label, item.form)}</Text>
            </Stack>
            <Figure variant="section" {...quantityParts(counted, item)} />
          </Inline>
        </Fragment>
      ))}
    </Panel>
  );
}
