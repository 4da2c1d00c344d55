import { ActivityScreen } from '../../screens/activity/ActivityScreen';
import { CorrectEntryScreen } from '../../screens/activity/CorrectEntryScreen';
import { EntryScreen } from '../../screens/activity/EntryScreen';

export const recordsScreens = {
  Activity: { component: ActivityScreen, path: 'activity' },
  Entry: { component: EntryScreen, path: 'entry' },
  CorrectEntry: { component: CorrectEntryScreen, path: 'correct-entry' },
};
