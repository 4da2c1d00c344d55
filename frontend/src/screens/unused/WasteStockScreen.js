import { formatQuantity, itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Choices,
  Inline,
  LateEntryField,
  LotFlag,
  Message,
  NeedsConnection,
  NotLoaded,
  Panel,
  QuantityField,
  ReasonField,
  Screen,
  Text,
  toast,
} from '../../components/common';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { useStockWasteForm } from '../../components/unused/useStockWasteForm';
import { SaveButton } from '../../components/witness/SaveButton';
import { useSaving } from '../../components/witness/useSaving';
import { useToday } from '../../hooks/clock';
import { useLeave } from '../../hooks/navigation';
import { useStock } from '../../hooks/stock';
import { dotted } from '../../utils/wording';

function LotChoice({ compartment: { item, lots }, form, showErrors }) {
  const { t } = useTranslation();
  const today = useToday();
  const nameOf = (lot) => (lot.lot ? t('common.stock.lot', lot) : t('common.stock.noLot'));
  return (
    <>
      {(lots.length > 1 || !form.lot) && (
        <Choices
          label={t('unused.stock.lot')}
          options={lots.map((lot) => ({ value: lot.id, label: nameOf(lot) }))}
          value={form.lot?.id}
          onChange={(lotId) => form.change({ lotId })}
          error={showErrors && !form.lot && t('unused.stock.chooseLot')}
        />
      )}
      {form.lot && (
        <Inline wrap spread gap="xs">
          <Text>{dotted(nameOf(form.lot), formatQuantity(form.lot.quantity, item))}</Text>
          <LotFlag lot={form.lot} today={today} />
        </Inline>
      )}
    </>
  );
}

function WasteForm({ compartment, stockLotId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused' });
  const leave = useLeave();
  const [tried, setTried] = useState(false);
  const form = useStockWasteForm(compartment, stockLotId);
  const { item } = compartment;
  const { body, typed, change } = form;
  const witnessed = item.restricted || form.lateEntry.late;
  const saving = useSaving({
    onSaved(_result, { words }) {
      toast.done(t('saved.waste', words));
      leave();
    },
  });

  function save() {
    setTried(true);
    if (!form.complete) return;
    const words = { amount: formatQuantity(body.quantity, item), item: itemTitle(item) };
    saving.save({ path: '/transactions', body, witnessed, label: t('label.waste', words), words });
  }

  return (
    <Screen
      title={t('stock.title')}
      unsaved={form.touched}
      footer={<SaveButton label={t('save.waste')} witnessed={witnessed} busy={saving.busy} onPress={save} />}
    >
      <NeedsConnection what={t('what.waste')}>
        <Panel>
          <ItemHeading item={item} caption={dotted(item.form, placeName(compartment))} />
          <LotChoice compartment={compartment} form={form} showErrors={tried} />
        </Panel>
        <Panel>
          <QuantityField
            label={t('amount.waste')}
            caption={body.quantity > 0 && formatQuantity(body.quantity, item)}
            item={item}
            value={typed.quantity}
            onChange={(quantity) => change({ quantity })}
            error={form.quantityError}
            showErrors={tried}
          />
          <ReasonField
            reasons={form.reasons}
            value={typed.reason}
            onChange={(reason) => change({ reason })}
            error={tried && !body.reason && t('common.reason.empty', { keyPrefix: '' })}
          />
        </Panel>
        <LateEntryField entry={form.lateEntry} showErrors={tried} />
      </NeedsConnection>
      {saving.witnessStep}
    </Screen>
  );
}

export function WasteStockScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'unused.stock' });
  const { compartmentId, stockLotId } = route.params ?? {};
  const stock = useStock();
  const compartment = stock.data?.compartments.find(({ id }) => id === compartmentId);
  if (compartment?.quantity > 0) return <WasteForm compartment={compartment} stockLotId={stockLotId} />;
  return (
    <Screen title={t('title')}>
      {stock.data ? (
        <Message icon="file-tray" title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <NotLoaded query={stock} />
      )}
    </Screen>
  );
}
