// Adds a return, a dose that was not given, a reversal and a late entry to the register.
import { HOUR } from '@twinlatch/rules';
import { give } from '../give.js';

export function plan(demo) {
  const { surgical: ward } = demo;
  const { amara, jonas, mei } = demo.people;
  const dispenseMorphine = (fields) =>
    give(demo, ward, ward.shelf('morphine'), { nurse: jonas, witness: mei, ...fields });

  demo.on(6, '10:20', async () => {
    const { id } = await dispenseMorphine();
    demo.later(15, async () => {
      const returned = await jonas.giveBack({ dispense_id: id, quantity: 1, reason: 'Patient refused' });
      demo.later(25, () => amara.post(`/countersignatures/${returned.id}/sign`, { pin: amara.pin }));
    });
  });

  demo.on(4, '11:05', async () => {
    const { id } = await dispenseMorphine({ dose: '5' });
    demo.later(4, () =>
      jonas.operate(`/transactions/${id}/reverse`, { reason: 'Wrong patient', witness: mei.witness }),
    );
  });

  demo.on(3, '09:40', async () => {
    const { id, entries } = await give(demo, ward, ward.shelf('oralMorphine'), {
      nurse: mei,
      witness: amara,
    });
    const wasteFields = { quantity: entries[0].quantity, not_given: true, reason: 'Dropped or spilt' };
    demo.later(6, () => mei.waste({ dispense_id: id, ...wasteFields, witness: amara.witness }));
  });

  demo.on(2, '12:10', () => {
    const lateEntryFields = {
      late: true,
      occurred_at: new Date(demo.now() - HOUR).toISOString(),
      counted: undefined,
    };
    return give(demo, ward, ward.shelf('oralMorphine'), lateEntryFields);
  });
}
