import { csvChunks } from '../../lib/csv.js';
import { Download } from '../../lib/download.js';

// Headers only: an example row that is left in would be imported as a real drug or patient.
const HEADERS = {
  items:
    'Name,Strength,Form,Kind (medicine/consumable/IV base/IV additive),Restricted (yes/no),Unit (tablet/ampoule/box),Content per unit,Content unit,Barcode,Pack size,Item code,Unit cost',
  stock:
    'Item name,Strength,Form,Barcode,Storage unit,Compartment,Lot,Expiry (YYYY-MM-DD),Quantity,Par level,Max level',
  patients: 'MRN,Name,Birth date (YYYY-MM-DD),Wristband code,Allergies',
};

export const templateFor = (kind) =>
  new Download(`twinlatch-${kind}.csv`, csvChunks(HEADERS[kind].split(','), []));
