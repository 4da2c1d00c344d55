import { MANAGERS } from '@twinlatch/rules';
import { ConsumablesScreen } from '../../screens/consumables/ConsumablesScreen';
import { OrderFormScreen } from '../../screens/orders/OrderFormScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReceiveScreen } from '../../screens/orders/ReceiveScreen';
import { TopUpScreen } from '../../screens/transfers/TopUpScreen';
import { TransferScreen } from '../../screens/transfers/TransferScreen';

export const ordersScreens = {
  Orders: { component: OrdersScreen, path: 'orders' },
  Order: { component: OrderScreen, path: 'order' },
  OrderForm: { component: OrderFormScreen, path: 'write-order', roles: MANAGERS },
  Receive: { component: ReceiveScreen, path: 'receive', roles: MANAGERS },
  Consumables: { component: ConsumablesScreen, path: 'consumables' },
  Transfer: { component: TransferScreen, path: 'transfer' },
  TopUp: { component: TopUpScreen, path: 'top-up' },
};
