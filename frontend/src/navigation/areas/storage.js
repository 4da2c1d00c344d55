import { MANAGERS } from '@twinlatch/rules';
import { CatalogScreen } from '../../screens/catalog/CatalogScreen';
import { ItemFormScreen } from '../../screens/catalog/ItemFormScreen';
import { PatientFormScreen } from '../../screens/patients/PatientFormScreen';
import { PatientScreen } from '../../screens/patients/PatientScreen';
import { PatientsScreen } from '../../screens/patients/PatientsScreen';
import { RestockScreen } from '../../screens/restock/RestockScreen';
import { CompartmentFormScreen } from '../../screens/storage/CompartmentFormScreen';
import { CompartmentScreen } from '../../screens/storage/CompartmentScreen';
import { ExpiringScreen } from '../../screens/storage/ExpiringScreen';
import { LabelsScreen } from '../../screens/storage/LabelsScreen';
import { LowStockScreen } from '../../screens/storage/LowStockScreen';
import { MendLotScreen } from '../../screens/storage/MendLotScreen';
import { StorageScreen } from '../../screens/storage/StorageScreen';
import { UnitFormScreen } from '../../screens/storage/UnitFormScreen';
import { UnitScreen } from '../../screens/storage/UnitScreen';

export const storageScreens = {
  Storage: { component: StorageScreen, path: 'storage' },
  Unit: { component: UnitScreen, path: 'unit' },
  UnitForm: { component: UnitFormScreen, path: 'edit-unit', roles: MANAGERS },
  Compartment: { component: CompartmentScreen, path: 'compartment' },
  CompartmentForm: { component: CompartmentFormScreen, path: 'edit-compartment', roles: MANAGERS },
  MendLot: { component: MendLotScreen, path: 'mend-lot', roles: MANAGERS },
  Labels: { component: LabelsScreen, path: 'labels' },
  LowStock: { component: LowStockScreen, path: 'low-stock' },
  Expiring: { component: ExpiringScreen, path: 'expiring' },
  Restock: { component: RestockScreen, path: 'restock' },
  Catalog: { component: CatalogScreen, path: 'catalog', roles: MANAGERS, wardless: true },
  ItemForm: { component: ItemFormScreen, path: 'edit-item', roles: MANAGERS, wardless: true },
  Patients: { component: PatientsScreen, path: 'patients' },
  Patient: { component: PatientScreen, path: 'patient' },
  PatientForm: { component: PatientFormScreen, path: 'edit-patient' },
};
