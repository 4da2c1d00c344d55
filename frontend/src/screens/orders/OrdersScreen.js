import { isManager } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Choices, Notice, QueryList, Screen } from '../../components/common';
import { AddItem } from '../../components/orders/AddItem';
import { LineEditor } from '../../components/orders/LineEditor';
import { OrderList } from '../../components/orders/OrderList';
import { SaveLinesButton } from '../../components/orders/SaveLinesButton';
import { useNewOrder } from '../../components/orders/useNewOrder';
import { useOrderLines } from '../../components/orders/useOrderLines';
import { WhileOnline } from '../../components/orders/WhileOnline';
import { useOnline } from '../../hooks/connection';
import { useOrders, useSuggestedOrder } from '../../hooks/orders';
import { useUser, useWard } from '../../hooks/session';
import { dotted } from '../../utils/wording';

const VIEWS = ['suggested', 'open', 'closed'];

const startOf = (suggestion) => ({ item: suggestion.item, startQty: suggestion.remainder, suggestion });

function ViewChoice({ view, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.views' });
  const { data: open, hasNextPage } = useOrders('open');
  const labelOf = (name) =>
    name === 'open' && open?.length
      ? t(hasNextPage ? 'openOver' : 'openCounted', { number: open.length })
      : t(name);
  const options = VIEWS.map((value) => ({ value, label: labelOf(value) }));
  return <Choices unlabelled label={t('label')} options={options} value={view} onChange={onChange} />;
}

function WardOrders({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const ward = useWard();
  const online = useOnline();
  const mayOrder = isManager(useUser());
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'suggested';
  const suggested = useSuggestedOrder();
  const draft = useOrderLines(suggested.data?.map(startOf));
  const [adding, setAdding] = useState(false);
  const { create, busy } = useNewOrder(({ id }) => {
    draft.reset();
    navigation.setParams({ view: 'open' });
    navigation.navigate('Order', { id });
  });

  const writing = mayOrder && view === 'suggested' && draft.lines.length > 0;
  const covered =
    view === 'suggested' && suggested.data?.length > 0 && suggested.data.every((line) => !line.remainder);
  const startBlank = mayOrder && {
    icon: 'add',
    label: t('form.new'),
    onPress: () => navigation.navigate('OrderForm'),
  };
  const header = (
    <>
      <ViewChoice view={view} onChange={(next) => navigation.setParams({ view: next })} />
      {covered && <Notice>{t('suggested.covered')}</Notice>}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={dotted(ward.name, suggested.data?.length && t('belowPar', { count: suggested.data.length }))}
      actions={[startBlank]}
      footer={
        (writing || !online) && (
          <WhileOnline>
            <SaveLinesButton
              label={t('form.create')}
              draft={draft}
              busy={busy}
              onSave={(lines) => create({ lines })}
            />
          </WhileOnline>
        )
      }
    >
      {view === 'suggested' ? (
        <QueryList
          apart
          query={suggested}
          rows={draft.lines}
          header={header}
          renderRow={(line) => (
            <LineEditor line={line} onChange={mayOrder && ((text) => draft.type(line, text))} />
          )}
          footer={
            writing ? (
              <ActionButton kind="soft" icon="add" label={t('add.another')} onPress={() => setAdding(true)} />
            ) : (
              draft.lines.length > 0 && <Notice>{t('suggested.readOnly')}</Notice>
            )
          }
          empty={{
            icon: 'checkmark',
            tone: 'success',
            title: t('suggested.emptyTitle'),
            message: t('suggested.emptyMessage'),
          }}
        />
      ) : (
        <OrderList key={view} status={view} header={header} />
      )}
      <AddItem draft={draft} visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

// A tab outlives a change of ward, and amounts typed for one ward must not be ordered for the next.
export const OrdersScreen = (props) => <WardOrders key={useWard().id} {...props} />;
