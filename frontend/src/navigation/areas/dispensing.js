import { DispenseScreen } from '../../screens/dispense/DispenseScreen';
import { CountersignScreen } from '../../screens/witness/CountersignScreen';
import { MySignaturesScreen } from '../../screens/witness/MySignaturesScreen';
import { ToWitnessScreen } from '../../screens/witness/ToWitnessScreen';
import { WitnessRequestScreen } from '../../screens/witness/WitnessRequestScreen';

export const dispensingScreens = {
  Dispense: { component: DispenseScreen, path: 'dispense' },
  ToWitness: { component: ToWitnessScreen, path: 'to-witness' },
  WitnessRequest: { component: WitnessRequestScreen, path: 'witness-request' },
  Countersign: { component: CountersignScreen, path: 'countersign' },
  MySignatures: { component: MySignaturesScreen, path: 'my-signatures', wardless: true },
};
