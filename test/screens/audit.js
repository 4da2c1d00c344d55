// What the accessibility test checks on an open page. The find* functions run in the page.
/* global document, getComputedStyle, NodeFilter, window */
import { createRequire } from 'node:module';
import { readdirSync, readFileSync } from 'node:fs';
import { size } from '../../frontend/src/theme/measures.js';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const TEXT_NAMESPACES = readdirSync(new URL('../../frontend/src/locales/en/', import.meta.url))
  .filter((filename) => filename.endsWith('.json'))
  .map((filename) => filename.replace('.json', ''));

const RAW_TEXT_PATTERNS = {
  'a JavaScript value': /\b(undefined|null|NaN|Invalid Date)\b|\[object /,
  'a placeholder': /\{\{\w+/,
  'a text key': new RegExp(`\\b(${TEXT_NAMESPACES.join('|')})\\.[a-z]\\w+`),
  'an id': /[0-9a-f]{8}-[0-9a-f]{4}-/,
  'an enum value': /\b[a-z]+_[a-z_]+\b/,
  'an ISO date': /\d{4}-\d\d-\d\d/,
};

async function findAxeViolations() {
  // The region rule is slow, and its violations are only moderate.
  const options = { resultTypes: ['violations'], preload: false, rules: { region: { enabled: false } } };
  const { violations } = await window.axe.run(document, options);
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `axe ${id}: ${node.html.slice(0, 200)}`));
}

/** axe checks the names of elements that have a role. This finds controls with no role, and small ones. */
function findControlProblems(minTouchSize) {
  const isScrollContainer = (element) => getComputedStyle(element).overflowY === 'auto';
  const controls = [...document.querySelectorAll('a[href], button, input, textarea, [tabindex="0"]')].filter(
    (element) =>
      element.offsetHeight > 0 && !element.closest('[aria-hidden=true]') && !isScrollContainer(element),
  );
  const problems = [];
  for (const control of controls) {
    const name = control.ariaLabel ?? control.textContent;
    const { offsetWidth: width, offsetHeight: height } = control;
    if (control.matches('div:not([role]), span:not([role])')) problems.push(`"${name}" has no role`);
    if (Math.min(width, height) < minTouchSize) problems.push(`"${name}" is only ${width}×${height} px`);
  }
  return problems;
}

/** Finds text that leaves the viewport sideways, and words that are split across lines. */
function findTextLayoutProblems() {
  const problems = [];
  const range = document.createRange();
  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    range.selectNode(node);
    const lineCount = range.getClientRects().length;
    if (lineCount === 0 || node.parentElement.closest('[aria-hidden=true]')) continue;
    const { left, right } = range.getBoundingClientRect();
    if (left < 0 || right > document.documentElement.clientWidth)
      problems.push(`"${node.data}" overflows sideways`);
    if (lineCount === 1) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) problems.push(`"${word}" is split across lines`);
    }
  }
  return problems;
}

function readPageText() {
  const labels = [...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
  return [document.body.innerText, ...labels].join('\n');
}

function describeRawText(text) {
  return Object.entries(RAW_TEXT_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([kind, pattern]) => `The page shows ${kind}: ${text.match(pattern)[0]}`);
}

/** Returns a description of each accessibility, layout and raw-text problem on `page`. */
export async function auditPage(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  return [
    ...(await page.evaluate(findAxeViolations)),
    ...(await page.evaluate(findControlProblems, size.touch)),
    ...(await page.evaluate(findTextLayoutProblems)),
    ...describeRawText(await page.evaluate(readPageText)),
  ];
}
