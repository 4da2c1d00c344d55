import { MAX_ORDER_NOTE } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Message,
  NeedsConnectionList,
  Notice,
  Panel,
  Screen,
  TextField,
  toast,
} from '../../components/common';
import { AddItem } from '../../components/orders/AddItem';
import { LineEditor } from '../../components/orders/LineEditor';
import { SaveLinesButton } from '../../components/orders/SaveLinesButton';
import { useNewOrder } from '../../components/orders/useNewOrder';
import { useOrderLines } from '../../components/orders/useOrderLines';
import { WithOrder } from '../../components/orders/WithOrder';
import { useLeave } from '../../hooks/navigation';
import { useOrderEdit } from '../../hooks/orders';
import { useWard } from '../../hooks/session';

function OrderForm({ order, title, saveLabel, busy, onSave, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const draft = useOrderLines(order?.lines.map(({ item, qty }) => ({ item, startQty: qty })));
  const [typedNote, setNote] = useState(null);
  const [adding, setAdding] = useState(false);
  const savedNote = order?.note ?? '';
  const note = typedNote ?? savedNote;
  const blank = !draft.lines.length;
  const listFooter = (
    <>
      <ActionButton
        kind="soft"
        icon="add"
        label={t(blank ? 'add.title' : 'add.another')}
        onPress={() => setAdding(true)}
      />
      <Panel>
        <TextField
          optional
          multiline
          label={t('form.note')}
          hint={t('form.noteHint')}
          maxLength={MAX_ORDER_NOTE}
          value={note}
          onChange={setNote}
        />
      </Panel>
    </>
  );
  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={useWard().name}
      unsaved={draft.changed || note !== savedNote}
      footer={
        <SaveLinesButton
          label={saveLabel}
          draft={draft}
          busy={busy}
          onSave={(lines) => onSave({ lines, note })}
        />
      }
    >
      <NeedsConnectionList
        apart
        what={t('form.what')}
        header={children}
        rows={draft.lines}
        renderRow={(line) => <LineEditor line={line} onChange={(text) => draft.type(line, text)} />}
        ListEmptyComponent={
          <Message compact icon="cart" title={t('form.emptyTitle')} message={t('form.emptyMessage')} />
        }
        footer={listFooter}
      />
      <AddItem draft={draft} visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

function NewOrder({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.form' });
  const { create, busy } = useNewOrder(({ id }) => navigation.replace('Order', { id }));
  return <OrderForm title={t('new')} saveLabel={t('create')} busy={busy} onSave={create} />;
}

/** A colleague's changes show as they arrive, under the user's own, so that neither person's are lost. */
function EditOrder({ query }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.form' });
  const order = query.data;
  const edit = useOrderEdit({
    onSuccess: useLeave(),
    onError(error) {
      toast.failed(error);
      query.refetch();
    },
  });
  return (
    <OrderForm
      order={order}
      title={t('editNumber', order)}
      saveLabel={t('save')}
      busy={edit.isPending}
      onSave={(changes) => edit.mutate({ ...changes, id: order.id, revision: order.revision })}
    >
      {order.status !== 'draft' && (
        <Notice alert tone="warning">
          {t('frozen')}
        </Notice>
      )}
    </OrderForm>
  );
}

export const OrderFormScreen = ({ navigation, route }) =>
  route.params?.id ? (
    <WithOrder id={route.params.id}>{(query) => <EditOrder query={query} />}</WithOrder>
  ) : (
    <NewOrder navigation={navigation} />
  );
