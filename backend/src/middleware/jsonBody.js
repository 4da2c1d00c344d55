import { Refusal } from '@twinlatch/rules';
import express from 'express';

export const MAX_BODY_KILOBYTES = 512;
const MAX_DEPTH = 8;

const isTooDeep = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth > MAX_DEPTH || Object.values(value).some((member) => isTooDeep(member, depth + 1)));

function limitDepth(req, _res, next) {
  if (isTooDeep(req.body, 1)) {
    throw new Refusal('invalid_input', `The body is nested more than ${MAX_DEPTH} levels deep.`, {
      status: 400,
    });
  }
  next();
}

export const jsonBody = [express.json({ limit: `${MAX_BODY_KILOBYTES}kb` }), limitDepth];
