import { formatDay, formatQuantity, itemTitle } from '@twinlatch/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Facts, Message, Notice, Screen } from '../../components/common';
import { placeName } from '../../components/stock/ItemIdentity';
import { useLeave } from '../../hooks/navigation';
import { buzzSaved } from '../../services/haptics';

/** `compartment` is as it was before the restock. */
export function RestockDone({ compartment, body, saved, onMore }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.restock' });
  const leave = useLeave();
  const { item, label } = compartment;
  const entry = saved.data?.entries[0];
  useEffect(() => void buzzSaved(), []);

  const footer = (
    <>
      <ActionButton grow kind="soft" label={t('another')} onPress={onMore} />
      <ActionButton grow label={t('done')} onPress={leave} />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={placeName(compartment)} footer={footer}>
      <Message
        compact
        icon="checkmark"
        tone="success"
        title={t('doneTitle', { quantity: formatQuantity(body.quantity, item) })}
      />
      {saved.queued && (
        <Notice tone="warning" icon="cloud-upload">
          {t('queued')}
        </Notice>
      )}
      {entry?.signature?.status === 'awaiting' && <Notice tone="restricted">{t('awaiting')}</Notice>}
      <Facts
        facts={[
          [t('facts.item'), itemTitle(item)],
          [t('facts.lot'), body.lot],
          [t('facts.expiry'), body.expiry && formatDay(body.expiry)],
          [t('facts.reason'), body.reason],
          [t('facts.witness'), entry?.witness_name],
          [
            t('facts.now', { label }),
            formatQuantity(entry?.balance ?? compartment.quantity + body.quantity, item),
          ],
        ]}
      />
    </Screen>
  );
}
