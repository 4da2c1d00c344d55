import { isManager, mayApprove } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, QueryList, Screen, Section, toast } from '../../components/common';
import { OrderLine } from '../../components/orders/OrderLine';
import { OrderStanding } from '../../components/orders/OrderStanding';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { ReasonSheet } from '../../components/orders/ReasonSheet';
import { ShareSheet } from '../../components/orders/ShareSheet';
import { WhileOnline } from '../../components/orders/WhileOnline';
import { WithOrder } from '../../components/orders/WithOrder';
import { useOnline } from '../../hooks/connection';
import { useDeliveryDraft, useOrderStep } from '../../hooks/orders';
import { useUser, useWard } from '../../hooks/session';

const STEP_ASKED = { sendBack: 'send-back', cancel: 'cancel', close: 'cancel' };

function OrderPage({ query, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const order = query.data;
  const user = useUser();
  const online = useOnline();
  const unsavedLotCount = useDeliveryDraft(order.id).draft?.length ?? 0;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const stepping = useOrderStep(query, {
    onSuccess({ timeline }) {
      closeSheet();
      toast.done(t(`done.${timeline[timeline.length - 1].kind}`, order));
    },
    onError: toast.failed,
  });

  const open = (screen) => () => navigation.navigate(screen, { id: order.id });
  const take = (step) => ({
    busy: stepping.isPending && stepping.variables.step === step,
    onPress: () => stepping.mutate({ step }),
  });
  const buttonsByStatus = {
    draft: [
      { label: t('act.edit'), kind: 'soft', onPress: open('OrderForm') },
      { label: t('act.submit'), icon: 'paper-plane', ...take('submit') },
    ],
    submitted: mayApprove(user, order)
      ? [
          { label: t('act.sendBack'), kind: 'soft', onPress: () => setSheet('sendBack') },
          { label: t('act.approve'), icon: 'checkmark', ...take('approve') },
        ]
      : [
          { label: t('act.takeBack'), kind: 'soft', ...take('send-back') },
          { label: t('act.approve'), icon: 'lock-closed', disabled: true },
        ],
    approved: [
      { label: t(unsavedLotCount ? 'act.resume' : 'act.receive'), icon: 'scan', onPress: open('Receive') },
    ],
  };
  const buttons = isManager(user) && buttonsByStatus[order.status];
  const ending = order.has_receipts ? 'close' : 'cancel';

  return (
    <Screen
      scroll={false}
      title={t('number', order)}
      subtitle={useWard().name}
      actions={[{ icon: 'share-outline', label: t('share.title'), onPress: () => setSheet('share') }]}
      footer={
        buttons && (
          <WhileOnline>
            {buttons.map((button) => (
              <ActionButton key={button.label} grow {...button} />
            ))}
          </WhileOnline>
        )
      }
    >
      <QueryList
        query={query}
        rows={order.lines}
        keyOf={(line) => line.item_id}
        headingOf={() => t('items', { count: order.lines.length })}
        renderRow={(line) => <OrderLine order={order} line={line} />}
        header={<OrderStanding order={order} unsavedLotCount={unsavedLotCount} />}
        footer={
          <Section title={t('timeline')}>
            <OrderTimeline order={order} />
            {buttons && (
              <ActionButton
                kind="plain"
                label={t(`act.${ending}`)}
                disabled={!online}
                onPress={() => setSheet(ending)}
              />
            )}
          </Section>
        }
      />
      <ShareSheet order={order} visible={sheet === 'share'} onClose={closeSheet} />
      {STEP_ASKED[sheet] && (
        <ReasonSheet
          question={sheet}
          order={order}
          busy={stepping.isPending}
          onConfirm={(reason) => stepping.mutate({ step: STEP_ASKED[sheet], reason })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export const OrderScreen = ({ navigation, route }) => (
  <WithOrder id={route.params?.id}>
    {(query) => <OrderPage query={query} navigation={navigation} />}
  </WithOrder>
);
