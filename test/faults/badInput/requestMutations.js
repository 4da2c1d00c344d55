// A mutation is `{ label, isInvalid, apply }`, where `apply` changes one thing in a copy of a valid request.
import { randomUUID } from 'node:crypto';
import { MAX_BODY_KILOBYTES } from '../../../backend/src/middleware/jsonBody.js';
import { getJsonMutations, getTextFieldMutations } from './valueMutations.js';

const NESTING_DEPTH = 2000;
const OVERSIZED_FILE = Buffer.alloc(11 * 1024 * 1024, 'a');
const JSON_TYPE = { 'content-type': 'application/json' };
const MULTIPART_TYPE = { 'content-type': 'multipart/form-data; boundary=b' };

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const createPart = (parameters) => `--b\r\nContent-Disposition: form-data; ${parameters}\r\n\r\ntext\r\n`;

const ID_MUTATIONS = { invalid: ['7', '%00', '%E0%A4%A', `${randomUUID()}0`], boundary: [randomUUID()] };

const PAGING_MUTATIONS = {
  limit: { invalid: ['0', '1.5', '1001', '9'.repeat(30), ['1', '1']], boundary: [] },
  cursor: {
    invalid: ['!', encodeCursor('text'), encodeCursor([{}]), encodeCursor(['\0', '\0', '\0'])],
    boundary: [encodeCursor([1e30, 1e30, 1e30]), encodeCursor([true])],
  },
};

const MALFORMED_JSON_PAYLOADS = [
  { headers: JSON_TYPE, body: '{"quantity": 1' },
  { headers: JSON_TYPE, body: '{"quantity": 1e999}' },
  { headers: JSON_TYPE, body: `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}` },
  { headers: JSON_TYPE, body: `{}${' '.repeat(MAX_BODY_KILOBYTES * 1024)}` },
  { headers: { ...JSON_TYPE, 'content-encoding': 'gzip' }, body: '{}' },
  { headers: { 'content-type': 'text/plain' }, body: '{}' },
];

const MALFORMED_MULTIPART_PAYLOADS = [
  { headers: JSON_TYPE, body: '{}' },
  { headers: { 'content-type': 'multipart/form-data' }, body: 'no boundary' },
  { headers: MULTIPART_TYPE, body: createPart('name="file"; filename="truncated"') },
  { headers: MULTIPART_TYPE, body: `${createPart('name=""')}--b--` },
  { headers: MULTIPART_TYPE, body: `${createPart(`name="a${'[a]'.repeat(NESTING_DEPTH)}"`)}--b--` },
  { headers: MULTIPART_TYPE, body: `${createPart('name="file"; filename="twice"').repeat(2)}--b--` },
];

/** Sets the value at `path`, a list of keys. A value of undefined omits the field. */
const createMutation = (path, value, isInvalid) => ({
  label: `${path.join('.')} = ${Buffer.isBuffer(value) ? `${value.length} bytes` : JSON.stringify(value)?.slice(0, 90)}`,
  isInvalid,
  apply(request) {
    const parent = path.slice(0, -1).reduce((object, key) => object[key], request);
    parent[path.at(-1)] = value;
  },
});

const createMutations = (path, { invalid, boundary = [] }) => [
  ...invalid.map((value) => createMutation(path, value, true)),
  ...boundary.map((value) => createMutation(path, value, false)),
];

function listJsonMutations(path, value, requiredFields) {
  const members = typeof value === 'object' ? Object.entries(value) : [];
  return [
    ...createMutations(path, getJsonMutations(value)),
    ...members.flatMap(([key, member]) => [
      createMutation([...path, key], undefined, requiredFields.includes(key)),
      ...listJsonMutations([...path, key], member, requiredFields),
    ]),
  ];
}

export const listTextFieldMutations = (part, fields, requiredFields) =>
  Object.entries(fields).flatMap(([name, value]) => [
    createMutation([part, name], undefined, requiredFields.includes(name)),
    ...createMutations([part, name], getTextFieldMutations(value)),
  ]);

function listQueryMutations(route, { query, required }) {
  const pagingMutations = route.query.fields.cursor ? Object.entries(PAGING_MUTATIONS) : [];
  return [
    createMutation(['query', 'extra'], '1', true),
    ...listTextFieldMutations('query', query, required),
    ...pagingMutations.flatMap(([name, values]) => createMutations(['query', name], values)),
  ];
}

const listUploadMutations = ({ form, required }) => [
  createMutation(['form', 'extra'], '1', true),
  ...listTextFieldMutations('form', form, required),
  ...createMutations(['file'], {
    invalid: [undefined, Buffer.alloc(0), OVERSIZED_FILE],
    boundary: [Buffer.alloc(99)],
  }),
  ...createMutations(['payload'], { invalid: MALFORMED_MULTIPART_PAYLOADS }),
];

const listBodyMutations = ({ body, required }) => [
  ...listJsonMutations(['body'], body, required),
  ...createMutations(['payload'], { invalid: MALFORMED_JSON_PAYLOADS }),
];

export function listMutations(route, request) {
  const mutations = [];
  if (route.path.includes(':id')) mutations.push(...createMutations(['id'], ID_MUTATIONS));
  if (route.query) mutations.push(...listQueryMutations(route, request));
  if (request.form) mutations.push(...listUploadMutations(request));
  else if (route.method !== 'get') mutations.push(...listBodyMutations(request));
  return mutations;
}
