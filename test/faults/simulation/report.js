// What a run covered. A run that accepts or refuses nothing of some kind proves nothing about it.

const increment = (counts, key) => (counts[key] = (counts[key] ?? 0) + 1);

export const createReport = () => ({
  operationCount: 0,
  wardCount: 0,
  rowCount: 0,
  acceptedByKind: {},
  acceptedByVariant: {},
  refusedByCode: {},
  faultsByName: {},
});

function listVariants({ body, witness, copyCount, settlement }) {
  const variants = {
    pinWitness: witness.mode === 'pin',
    remoteWitness: witness.mode === 'remote',
    partDose: body.type === 'dispense' && body.dose,
    linkedAdditive: body.additives?.[0].dispense_id,
    queued: body.queued,
    late: body.late,
    sentTwice: copyCount > 1,
    settled: settlement,
  };
  return Object.keys(variants).filter((name) => variants[name]);
}

export function recordResult(report, result) {
  report.operationCount += 1;
  report.rowCount += result.rows.length;
  if (result.refusalCode) {
    increment(report.refusedByCode, result.refusalCode);
    return;
  }
  increment(report.acceptedByKind, result.kind);
  for (const variant of listVariants(result)) increment(report.acceptedByVariant, variant);
}

export const recordFault = (report, name) => increment(report.faultsByName, name);
