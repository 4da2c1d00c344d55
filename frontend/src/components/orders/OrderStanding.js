import { mayApprove, orderStage, stillDue } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { Disc, Inline, Notice, Panel, Stack, Text } from '../common';
import { STAGE_LOOKS } from './orderText';

function adviceKey(order, user) {
  if (order.status !== 'submitted') return orderStage(order);
  if (mayApprove(user, order)) return 'yours';
  return order.author_ids.includes(user.id) ? 'own' : 'submitted';
}

/** Where an order stands and what happens next, with the reason if it was sent back or ended. */
export function OrderStanding({ order, unsavedLotCount }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const advice = adviceKey(order, useUser());
  const stage = orderStage(order);
  const cause = order.timeline
    .filter((event) => event.kind === (stage === 'draft' ? 'sent_back' : stage))
    .pop();
  return (
    <Panel>
      <Inline>
        <Disc size="large" {...STAGE_LOOKS[stage]} />
        <Stack grow gap="xxs">
          <Text variant="section">{t(`stages.${stage}`)}</Text>
          <Text variant="caption">
            {t(`advice.${advice}`, { count: order.lines.filter(stillDue).length })}
          </Text>
        </Stack>
      </Inline>
      {Boolean(cause?.reason) && (
        <Notice tone={stage === 'draft' ? 'warning' : 'neutral'} icon="chatbubble">
          {t('because', { step: t(`events.${cause.kind}`), name: cause.user_name, reason: cause.reason })}
        </Notice>
      )}
      {order.status === 'approved' && unsavedLotCount > 0 && (
        <Notice tone="warning">{t('receive.unsaved', { count: unsavedLotCount })}</Notice>
      )}
      {Boolean(order.note) && <Notice icon="document-text">{order.note}</Notice>}
    </Panel>
  );
}
