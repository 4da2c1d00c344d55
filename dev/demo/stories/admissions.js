import { readTable, words } from '../tables.js';

export function plan(demo) {
  for (const [index, row] of readTable('patients').entries()) {
    const { key, mrn, name, birth_date, allergies } = row;
    const ward = demo[row.ward];
    const nurse = demo.random.pick(ward.nurses);

    // `admitted` is the first day on which they are there from midnight.
    demo.on(Number(row.admitted) + 1, `${demo.random.between(11, 22)}:${10 + 2 * index}`, async () => {
      const patient = await nurse.post('/patients', { ward_id: ward.id, mrn, name, birth_date, allergies });
      demo.patients[key] = { ...patient, avoids: words(row.avoids) };
      ward.patients.push(demo.patients[key]);
    });
    if (!row.discharged) continue;
    demo.on(Number(row.discharged), `15:${10 + index}`, async () => {
      const [patient] = ward.patients.splice(ward.patients.indexOf(demo.patients[key]), 1);
      await nurse.patch(`/patients/${patient.id}`, { discharged: true });
    });
  }
}
