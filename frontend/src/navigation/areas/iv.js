import { AdministerScreen } from '../../screens/iv/AdministerScreen';
import { BagLabelScreen } from '../../screens/iv/BagLabelScreen';
import { BagScreen } from '../../screens/iv/BagScreen';
import { BagsScreen } from '../../screens/iv/BagsScreen';
import { DiscardBagScreen } from '../../screens/iv/DiscardBagScreen';
import { RegisterBagScreen } from '../../screens/iv/RegisterBagScreen';
import { TraceScreen } from '../../screens/iv/TraceScreen';

export const ivScreens = {
  IV: { component: BagsScreen, path: 'iv' },
  Bag: { component: BagScreen, path: 'bag' },
  BagLabel: { component: BagLabelScreen, path: 'bag-label' },
  RegisterBag: { component: RegisterBagScreen, path: 'new-bag' },
  Administer: { component: AdministerScreen, path: 'start-bag' },
  DiscardBag: { component: DiscardBagScreen, path: 'discard-bag' },
  Trace: { component: TraceScreen, path: 'trace' },
};
