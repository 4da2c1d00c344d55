import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { canWithdraw } from '../store/queue';
import { useWrite } from './api';
import { useDevice } from './device';
import { useUser, useWard } from './session';

export const WAITING = { waiting: true };

const useQueue = (select) => useStore(useDevice().queue.store, useShallow(select));

const useEntries = (wanted = Boolean) =>
  useQueue(({ list }) => list.filter((entry) => !entry.live && wanted(entry)));

/** Everyone's unsent entries for the active ward: whoever made them, the stock has moved. */
export function useWardEntries() {
  const wardId = useWard()?.id;
  return useEntries(({ about }) => about.ward_id === wardId);
}

/** `{ id, name, entries }` for each author. Those of one who is `stranded` wait for a new sign-in. */
export function useUnsentByAuthor() {
  const people = useStore(useDevice().roster.store, (state) => state.people);
  const entries = useEntries();
  const names = new Map(entries.map(({ about }) => [about.user_id, about.user_name]));
  return [...names].map(([id, name]) => ({
    id,
    name,
    stranded: !people[id],
    entries: entries.filter(({ about }) => about.user_id === id),
  }));
}

export const useDamagedEntries = () => ({
  count: useQueue(({ damaged }) => damaged.length),
  discard: useDevice().queue.discardDamaged,
});

/** How many entries are `waiting` on this device, and how many are `stuck` until this person acts. */
export function useQueueCounts() {
  const userId = useUser()?.id;
  const entries = useEntries();
  const refused = entries.filter(({ refusal, about }) => refusal && about.user_id === userId);
  return { waiting: entries.length, stuck: refused.length + useDamagedEntries().count };
}

export function useCanUndo() {
  const entries = useEntries();
  return (entry) => canWithdraw(entry, entries);
}

/** A mutation that tries at once, also a refused entry if given its id. It gives whether the server was reached. */
export function useSendNow(options) {
  const { connection, queue } = useDevice();
  async function mutationFn(refusedId) {
    await connection.check();
    await (refusedId ? queue.retry(refusedId) : queue.drain());
    return connection.isOnline();
  }
  return useMutation({ ...options, mutationFn });
}

/** A mutation that turns entries into discrepancies, each with `noteOn(entry)`. */
export function useReportUnsent(noteOn, options) {
  const { queue } = useDevice();
  return useWrite(async (api, entries) => {
    for (const entry of entries) await queue.report(entry.id, api, noteOn(entry));
  }, options);
}

/** Calls `listener(entry)` when an entry of the person who is using the app becomes a discrepancy. */
export function useOnEntryRaised(listener) {
  const { queue, roster } = useDevice();
  const onChange = useEffectEvent(({ raised }, before) => {
    if (raised !== before.raised && roster.isUsing(raised.about.user_id)) listener(raised);
  });
  useEffect(() => queue.store.subscribe((now, before) => onChange(now, before)), [queue]);
}
