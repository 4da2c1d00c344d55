import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../hooks/orders';
import { useWard } from '../../hooks/session';
import { useShownStock } from '../../hooks/storage';
import { Message, NotLoaded, Screen } from '../common';

/** Renders the screen `children(query)` once an order of the active ward has been read, and stands in for it until then. */
export function WithOrder({ id, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const navigation = useNavigation();
  const ward = useWard();
  const query = useOrder(id);
  // Lines are shown against the stock, and received into its compartments.
  useShownStock();
  if (query.data?.ward_id === ward.id) return children(query);

  const changeWard = { label: t('otherWard.action'), onPress: () => navigation.navigate('WardPicker') };
  return (
    <Screen title={t('one')}>
      {query.data ? (
        <Message icon="business" title={t('otherWard.title')} action={changeWard} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
