import { fields, MINUTE, SECOND } from '@twinlatch/rules';
import { keptKey } from './reads';

const RECENT_DISPENSES = 100;

async function everyPage(api, path, params) {
  const rows = [];
  let cursor;
  do {
    const page = await api.page(path, { ...params, limit: fields.MAX_PAGE_SIZE, cursor });
    rows.push(...page.data);
    cursor = page.next;
  } while (cursor);
  return rows;
}

const SUBJECTS = {
  stock: ({ api, queue, wardId }) => queue.readBetweenSends(() => api.get(`/wards/${wardId}/stock`)),
  patients: ({ api, wardId }) => everyPage(api, '/patients', { ward_id: wardId }),
  dispenses: ({ api, queue, wardId }) =>
    queue.readBetweenSends(() => api.get('/dispenses', { ward_id: wardId, limit: RECENT_DISPENSES })),
  catalog: ({ api }) => everyPage(api, '/items'),
};

export const KEPT_SUBJECTS = Object.keys(SUBJECTS);

/** Query options for one of the reads that a ward needs offline. */
export const keptQuery = (subject, source) => ({
  queryKey: keptKey(subject, source.wardId),
  queryFn: () => SUBJECTS[subject](source),
  staleTime: subject === 'catalog' ? 15 * MINUTE : 2 * SECOND,
});
