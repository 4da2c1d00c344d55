import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { concerns } from '../store/doubts';
import { useApi } from './api';
import { useDevice } from './device';
import { useUser } from './session';

/** The oldest unanswered operation that this person has yet to hear the end of. */
export function useFirstDoubt() {
  const userId = useUser()?.id;
  return useStore(useDevice().doubts.store, ({ list }) => list.find((doubt) => concerns(doubt, userId)));
}

/** A mutation that asks the server about a doubt or, once that is known, notes that it has been read. */
export function useDoubtAnswer(options) {
  const { doubts } = useDevice();
  const api = useApi();
  const userId = useUser()?.id;
  const mutationFn = ({ id, saved }) =>
    saved === undefined ? doubts.settleAll(api) : doubts.acknowledge(id, userId);
  return useMutation({ ...options, mutationFn });
}
