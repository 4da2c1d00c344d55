import { HomeScreen } from '../../screens/home/HomeScreen';
import { MoreScreen } from '../../screens/home/MoreScreen';
import { SetPinScreen } from '../../screens/home/SetPinScreen';
import { WardPickerScreen } from '../../screens/home/WardPickerScreen';

export const homeScreens = {
  Home: { component: HomeScreen, path: 'home', wardless: true },
  More: { component: MoreScreen, path: 'more', wardless: true },
  SetPin: { component: SetPinScreen, path: 'pin', wardless: true },
  WardPicker: { component: WardPickerScreen, path: 'choose-ward' },
};
