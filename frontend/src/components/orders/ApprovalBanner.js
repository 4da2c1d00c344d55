import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

export function ApprovalBanner({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!home.orders_to_approve) return null;
  return (
    <Notice
      tone="action"
      icon="cart"
      title={t('orders.toApprove', { count: home.orders_to_approve })}
      onPress={() => navigation.navigate('Orders', { view: 'open' })}
    />
  );
}
