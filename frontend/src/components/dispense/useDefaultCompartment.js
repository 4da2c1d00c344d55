import { HOUR } from '@twinlatch/rules';
import { useRecentDispenses } from '../../hooks/dispenses';
import { useUser } from '../../hooks/session';
import { currentTime } from '../../services/clock';

const ROUND_DURATION_MS = HOUR;

/** Returns the one of `compartments` in the unit that the user last dispensed from on this round, or else the first. */
export function useDefaultCompartment(compartments) {
  const userId = useUser().id;
  const dispenses = useRecentDispenses({ refetchOnMount: false }).data ?? [];
  const roundStart = currentTime() - ROUND_DURATION_MS;
  const [lastUsed] = dispenses
    .filter((dispense) => dispense.user_id === userId && Date.parse(dispense.occurred_at) > roundStart)
    .flatMap((dispense) =>
      compartments.filter((compartment) => compartment.unit_name === dispense.unit_name),
    );
  return lastUsed ?? compartments[0];
}
