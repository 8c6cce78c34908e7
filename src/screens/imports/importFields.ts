import type {ImportColumn, ImportField, ImportKind} from '../../services/generatedApi';

export const FIELD_LABELS: Record<ImportField, string> = {
  product: 'Product name',
  price: 'Price',
  cost: 'Cost',
  barcode: 'Barcode',
  caseSize: 'Units per case',
  machine: 'Machine name',
  location: 'Location',
  accessNotes: 'Access notes',
  warehouse: 'Warehouse',
  serviceInterval: 'Service interval in days',
  coordinates: 'GPS position',
  latitude: 'Latitude',
  longitude: 'Longitude',
  slot: 'Slot code',
  capacity: 'Capacity',
  par: 'Par',
  level: 'Level',
};

/** The fields that can be made of several columns, such as a building and a floor. */
export const JOINABLE_FIELDS: ImportField[] = ['product', 'machine', 'location', 'accessNotes'];

export const NAME_FIELD_BY_KIND: Record<ImportKind, ImportField> = {
  products: 'product',
  machines: 'machine',
};

export const FIELD_GROUPS_BY_KIND: Record<ImportKind, {title: string; fields: ImportField[]}[]> = {
  products: [{title: 'Product', fields: ['product', 'price', 'cost', 'barcode', 'caseSize']}],
  machines: [
    {
      title: 'Machine',
      fields: ['machine', 'location', 'accessNotes', 'warehouse', 'serviceInterval'],
    },
    {title: 'Slots', fields: ['slot', 'product', 'barcode', 'price', 'capacity', 'par', 'level']},
    {title: 'Map pin', fields: ['coordinates', 'latitude', 'longitude']},
  ],
};

export function getColumnTitle(columns: ImportColumn[], index: number): string {
  return columns[index]?.title || `Column ${index + 1}`;
}
