import { SECOND } from '@twinlatch/rules';
import { useInFront } from './navigation';

const LIST_POLL_INTERVAL_MS = 10 * SECOND;

/** Query options for records that colleagues also change. They are polled only while their screen is in front. */
export const useListPolling = () => ({ refetchInterval: useInFront() && LIST_POLL_INTERVAL_MS });
