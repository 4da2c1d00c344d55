import { useTranslation } from 'react-i18next';
import { useWard } from '../../hooks/session';
import { useSaving } from '../witness/useSaving';

/** `create({ lines, note })` saves a draft for the active ward, and hands it to `onCreated`. */
export function useNewOrder(onCreated) {
  const { t } = useTranslation();
  const ward = useWard();
  const { save, busy } = useSaving({ onSaved: ({ data }) => onCreated(data) });
  const create = (fields) =>
    save({ path: '/orders', body: { ward_id: ward.id, ...fields }, label: t('orders.form.new') });
  return { create, busy };
}
