import { bracketLot } from './bracketLot';
import { cartonPrice } from './cartonPrice';
import { dieRepair } from './dieRepair';
import { dieStorage } from './dieStorage';
import { dieStorageRenegotiation } from './dieStorageRenegotiation';
import { freightRate } from './freightRate';
import { fuelSurcharge } from './fuelSurcharge';
import { hingePin } from './hingePin';
import { maintenanceContract } from './maintenanceContract';
import { rushOrderFee } from './rushOrderFee';
import { sensorHousing } from './sensorHousing';
import { shaftMachining } from './shaftMachining';
import { steelCoil } from './steelCoil';
import { zincPlating } from './zincPlating';

/** In case number order. Each text is `{ en, ja }`. */
export const SAMPLE_CASES = [
  hingePin,
  steelCoil,
  freightRate,
  sensorHousing,
  zincPlating,
  rushOrderFee,
  dieStorage,
  cartonPrice,
  dieRepair,
  shaftMachining,
  maintenanceContract,
  fuelSurcharge,
  dieStorageRenegotiation,
  bracketLot,
];
