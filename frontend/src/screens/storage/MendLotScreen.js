import { formatDay, lotMendSchema, needsLot, readDay, typedArrival } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import {
  DayField,
  FormField,
  Loaded,
  Message,
  NeedsConnection,
  Notice,
  Panel,
  ReasonField,
  Screen,
  toast,
  useRecordForm,
} from '../../components/common';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { lotName } from '../../components/storage/CompartmentCard';
import { SaveButton } from '../../components/witness/SaveButton';
import { useToday } from '../../hooks/clock';
import { useLeave } from '../../hooks/navigation';
import { useCompartment, useMendLot } from '../../hooks/storage';
import { dotted } from '../../utils/wording';

function MendForm({ compartment, lot }) {
  const { t } = useTranslation();
  const today = useToday();
  const leave = useLeave();
  const { item } = compartment;
  const recorded = typedArrival(lot);

  const form = useRecordForm({
    schema: lotMendSchema,
    values: { lot: recorded.lot, expiry: recorded.expiry, reason: '' },
    toBody: (typed) => ({
      lot: typed.lot === recorded.lot ? undefined : typed.lot,
      expiry: typed.expiry === recorded.expiry ? undefined : (readDay(typed.expiry, { today }).value ?? null),
      reason: typed.reason,
    }),
    saving: useMendLot(lot.id),
    onSaved() {
      toast.done(t('storage.lot.mended'));
      leave();
    },
  });
  const { control } = form;
  const reasons = ['mistyped', 'misread'].map((reason) => t(`storage.lot.mendReasons.${reason}`));

  return (
    <Screen
      title={t('storage.lot.mendTitle')}
      subtitle={placeName(compartment)}
      unsaved={form.unsaved}
      footer={<SaveButton label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <NeedsConnection what={t('storage.lot.mendWhat')}>
        <Panel>
          <ItemHeading item={item} caption={dotted(lotName(t, lot), lot.expiry && formatDay(lot.expiry))} />
          <Notice>{t('storage.lot.mendAdvice')}</Notice>
        </Panel>
        <Panel gap="lg">
          <FormField
            control={control}
            name="lot"
            label={t('storage.arrival.lot')}
            icon="pricetag-outline"
            autoCapitalize="characters"
            optional={!needsLot(item)}
          />
          <FormField
            control={control}
            name="expiry"
            as={DayField}
            label={t('storage.arrival.expiry')}
            showErrors={form.tried}
            optional={!needsLot(item)}
          />
          <FormField control={control} name="reason" as={ReasonField} reasons={reasons} />
        </Panel>
      </NeedsConnection>
    </Screen>
  );
}

export function MendLotScreen({ route: { params } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.lot' });
  const query = useCompartment(params?.compartmentId);
  const lot = query.data?.lots.find(({ id }) => id === params.stockLotId);
  if (lot) return <MendForm compartment={query.data} lot={lot} />;
  return (
    <Screen title={t('mendTitle')}>
      <Loaded query={query}>{() => <Message icon="pricetag" title={t('gone')} />}</Loaded>
    </Screen>
  );
}
