import { type InferType, object } from 'yup';

import { amount, currency, day, id, text, title, wholeNumber } from '@/lib/validation/fields';

const kilometres = wholeNumber(0, 9_999_999);

export const vehicleSchema = object({
  id: id(),
  name: title(),
  plate: text().optional(),
  odometerKm: kilometres,
});

export const maintenanceSchema = object({
  id: id(),
  vehicleId: id(),
  type: title(),
  date: day(),
  odometerKm: kilometres.optional(),
  costMinor: amount().optional(),
  currency: currency().optional(),
  nextDueDate: day().optional(),
  nextDueKm: kilometres.optional(),
});

export type Vehicle = InferType<typeof vehicleSchema>;
export type Maintenance = InferType<typeof maintenanceSchema>;
