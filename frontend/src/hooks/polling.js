import { SECOND } from '@twinlatch/rules';
import { useInFront } from './navigation';

const LIST_POLL_INTERVAL_MS = 10 * SECOND;

/** Query options for a list that colleagues also work through. It is polled only while its screen is in front. */
export const useListPolling = () => ({ refetchInterval: useInFront() && LIST_POLL_INTERVAL_MS });
