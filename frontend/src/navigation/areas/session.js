import { QueueScreen } from '../../screens/session/QueueScreen';

export const sessionScreens = { Queue: { component: QueueScreen, path: 'waiting', wardless: true } };
