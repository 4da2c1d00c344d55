import { ActivityScreen } from '../../screens/activity/ActivityScreen';
import { CorrectEntryScreen } from '../../screens/activity/CorrectEntryScreen';
import { EntryScreen } from '../../screens/activity/EntryScreen';
import { RegisterScreen } from '../../screens/register/RegisterScreen';
import { RegistersScreen } from '../../screens/register/RegistersScreen';
import { OpenDosesScreen } from '../../screens/unused/OpenDosesScreen';
import { ReturnWasteScreen } from '../../screens/unused/ReturnWasteScreen';
import { UnusedScreen } from '../../screens/unused/UnusedScreen';
import { WasteStockScreen } from '../../screens/unused/WasteStockScreen';

export const recordsScreens = {
  Activity: { component: ActivityScreen, path: 'activity' },
  Entry: { component: EntryScreen, path: 'entry' },
  CorrectEntry: { component: CorrectEntryScreen, path: 'correct-entry' },
  OpenDoses: { component: OpenDosesScreen, path: 'open-doses' },
  ReturnWaste: { component: ReturnWasteScreen, path: 'return-waste' },
  Unused: { component: UnusedScreen, path: 'unused' },
  WasteStock: { component: WasteStockScreen, path: 'waste-stock' },
  Registers: { component: RegistersScreen, path: 'registers' },
  Register: { component: RegisterScreen, path: 'register' },
};
