// What the surgical ward has in hand right now: an open dose, and stock that awaits a countersignature.
import { give } from '../give.js';

export function plan(demo) {
  const { surgical: ward, patients } = demo;
  const { amara, jonas, mei, rania } = demo.people;
  const morphine = ward.shelf('morphine');
  const restock = (shelf, batch, more) =>
    rania.restock({
      compartment_id: shelf.id,
      quantity: shelf.item.packSize,
      ...shelf.item.batch(batch),
      ...more,
    });

  // A second lot, so that there is a later pack to scan.
  demo.ago(310, () => restock(ward.shelf('paracetamol'), 3));
  demo.ago(242, () =>
    give(demo, ward, morphine, {
      nurse: jonas,
      witness: mei,
      patient: patients.elena,
      dose: '5',
      waste_rest: true,
    }),
  );
  demo.ago(47, () => restock(ward.shelf('hydromorphone'), 1));
  demo.ago(18, () =>
    give(demo, ward, morphine, { nurse: amara, witness: mei, patient: patients.samuel, dose: '4' }),
  );
  demo.ago(7, () => give(demo, ward, ward.shelf('paracetamol'), { nurse: amara, patient: patients.tomas }));
}
