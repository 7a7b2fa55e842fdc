import { defineCollection, defineModule } from '@/data/module';

import { maintenanceSchema, vehicleSchema } from './schema';

export const vehicleModule = defineModule({
  name: 'vehicle',
  title: { en: 'Vehicle', tr: 'Araç' },
  glyph: 'vehicle',
  href: '/vehicle',
  collections: {
    vehicles: defineCollection({ label: { en: 'Vehicles', tr: 'Araçlar' }, schema: () => vehicleSchema }),
    maintenance: defineCollection({
      label: { en: 'Maintenance records', tr: 'Bakım kayıtları' },
      schema: () => maintenanceSchema,
      parent: { collection: 'vehicles', field: 'vehicleId' },
    }),
  },
  creatable: [],
});
