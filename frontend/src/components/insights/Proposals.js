import { formatQuantity, itemTitle, quantityParts } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useSetLevels } from '../../hooks/insights';
import { dotted } from '../../utils/wording';
import { ActionButton, Icon, Inline, Panel, Pill, Stack, Text, toast } from '../common';
import { ItemHeading, placeName } from '../stock/ItemIdentity';
import { formatMoney } from './figures';
import { Finding } from './Findings';

function LevelChange({ level, proposal: { current, proposed, item } }) {
  const { t } = useTranslation();
  const [from, to] = [current, proposed].map((levels) => quantityParts(levels[level], item).amount);
  const name = t(`insights.proposals.${level}`);
  return (
    <Stack gap="none" accessible role="img" aria-label={t('insights.proposals.change', { name, from, to })}>
      <Text variant="caption">{name}</Text>
      <Inline gap="xs">
        <Text tone="muted">{from}</Text>
        <Icon name="arrow-forward" size="small" />
        <Text variant="title">{to}</Text>
      </Inline>
    </Stack>
  );
}

function reasoning(t, { item, drawn, days, weekly, busiest, cost }) {
  const bare = (quantity) => quantityParts(quantity, item).amount;
  const why = t('insights.proposals.why', {
    drawn: formatQuantity(drawn, item),
    days,
    weekly: bare(weekly),
    busiest: bare(busiest),
  });
  return cost > 0 ? `${why} ${t('insights.proposals.frees', { amount: formatMoney(cost) })}` : why;
}

function Proposal({ proposal, applied, onChanged }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate, isPending } = useSetLevels();
  const { item } = proposal;
  const label = t(applied ? 'insights.proposals.undo' : 'insights.proposals.apply');
  const toggle = () =>
    mutate(
      { id: proposal.compartment_id, levels: applied ? proposal.current : proposal.proposed },
      { onSuccess: onChanged, onError: toast.failed },
    );
  return (
    <Panel gap="sm">
      <ItemHeading item={item} caption={dotted(item.form, placeName(proposal))} />
      <Text variant="caption" tone="text">
        {reasoning(t, proposal)}
      </Text>
      <Inline wrap spread gap="sm">
        <Inline gap="xl">
          <LevelChange level="par_level" proposal={proposal} />
          <LevelChange level="max_level" proposal={proposal} />
        </Inline>
        <Inline gap="xs">
          {applied && (
            <Stack role="status">
              <Pill tone="success" icon="checkmark" label={t('insights.proposals.applied')} />
            </Stack>
          )}
          <ActionButton
            kind={applied ? 'plain' : 'soft'}
            label={label}
            spoken={`${label}: ${itemTitle(item)}, ${proposal.label}`}
            busy={isPending}
            disabled={!online}
            onPress={toggle}
          />
        </Inline>
      </Inline>
    </Panel>
  );
}

/** Once one is applied the list holds still, so that it can be undone and the next does not slide under the thumb. */
export function Proposals({ proposals }) {
  const [held, setHeld] = useState(null);
  const [applied, setApplied] = useState({});
  const renderRow = (proposal) => {
    const id = proposal.compartment_id;
    function onChanged() {
      setHeld((before) => before ?? proposals);
      setApplied((before) => ({ ...before, [id]: !before[id] }));
    }
    return <Proposal key={id} proposal={proposal} applied={applied[id]} onChanged={onChanged} />;
  };
  return <Finding name="proposals" rows={held ?? proposals} frame={Stack} renderRow={renderRow} />;
}
