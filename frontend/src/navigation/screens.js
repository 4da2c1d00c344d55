import { adminScreens } from './areas/admin';
import { countsScreens } from './areas/counts';
import { dispensingScreens } from './areas/dispensing';
import { homeScreens } from './areas/home';
import { ivScreens } from './areas/iv';
import { ordersScreens } from './areas/orders';
import { recordsScreens } from './areas/records';
import { sessionScreens } from './areas/session';
import { storageScreens } from './areas/storage';

/**
 * Every screen by name: its `component`, and its `path` in a browser. `roles` limits who has it,
 * and `wardless` offers it to someone with no ward. Params are ids and short words, since they show in the address.
 */
export const SCREENS = {
  ...homeScreens,
  ...sessionScreens,
  ...dispensingScreens,
  ...recordsScreens,
  ...storageScreens,
  ...ivScreens,
  ...countsScreens,
  ...ordersScreens,
  ...adminScreens,
};

/** The screens that are tabs, with their icons. */
export const TABS = { Home: 'home', Storage: 'file-tray-stacked', IV: 'water', Orders: 'cart', More: 'grid' };

export function isOffered(name, user, ward) {
  const screen = SCREENS[name];
  return Boolean(screen && (ward || screen.wardless) && (screen.roles?.includes(user.role) ?? true));
}
