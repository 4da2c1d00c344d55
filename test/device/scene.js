import { afterEach } from 'node:test';
import { openHospital, PARACETAMOL } from '../support/hospital.js';
import { switchOnPhone } from '../support/phone.js';

/** A ward on the real server, and what the tests of a phone on it share. */
export async function openScene() {
  const hospital = await openHospital();
  const ward = await hospital.openWard();
  const phones = [];
  afterEach(() => {
    phones.splice(0).forEach((phone) => phone.switchOff());
    hospital.clock.reset();
  });

  /** A phone on which these people have signed in, one after another. The last one holds it. */
  async function phoneOf(...people) {
    const phone = await switchOnPhone(hospital);
    phones.push(phone);
    for (const person of people) {
      await phone.device.actions.lock();
      await phone.signIn(person);
    }
    return phone;
  }

  return {
    hospital,
    ward,
    phoneOf,
    tablets: (lots = 10) => ward.stock(PARACETAMOL, lots),
    dose: (shelf, quantity = 1) => ({
      type: 'dispense',
      compartment_id: shelf.id,
      patient_id: ward.patient.id,
      quantity,
    }),

    /** A compartment's dispenses on the server, oldest first. */
    async dispensed(shelf) {
      const rows = await ward.admin.get(`/transactions?compartment_id=${shelf.id}`);
      return rows.filter((row) => row.type === 'dispense').reverse();
    },

    /** Moves the phone's own clock. The server's follows only if the time really `passes`. */
    movePhoneClock(t, milliseconds, { passes = false } = {}) {
      const { now } = Date;
      t.mock.method(Date, 'now', () => now() + milliseconds);
      if (!passes) hospital.clock.advance(-milliseconds);
    },
  };
}
