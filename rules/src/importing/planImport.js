import { planItems } from './planItems.js';
import { planPatients } from './planPatients.js';
import { planStock } from './planStock.js';

const PLANNERS = { items: planItems, stock: planStock, patients: planPatients };
const MOST_REMARKS = 1000;

// What concerns the whole file comes first, a question included.
const position = (remark) => (remark.choices ? 0 : (remark.row ?? 0));
const inRowOrder = (remarks) => remarks.sort((a, b) => position(a) - position(b)).slice(0, MOST_REMARKS);

/**
 * Sets what `readRecords` gave against what is `known` already. Gives the `report` for the user, and the
 * `writes` that would carry it out.
 */
export function planImport(kind, file, known, options) {
  const { records: _records, count, problems: unread, notes, ...layout } = file;
  const plan = PLANNERS[kind](file, known, options);
  const problems = [...unread, ...plan.problems];
  const counted = (action) => plan.rows.filter((row) => row.action === action).length;
  const summary = {
    rows: count,
    added: counted('add'),
    changed: counted('change'),
    unchanged: counted('same'),
    problems: problems.length,
    ...plan.summary,
  };
  const remarks = { problems: inRowOrder(problems), notes: inRowOrder([...notes, ...plan.notes]) };
  return { report: { ...layout, summary, rows: plan.rows, ...remarks }, writes: plan.writes };
}
