export type Assortment = 'drinks' | 'snacks' | 'mixed';

/** `traffic` multiplies the products' daily units. */
export type SiteRow = [
  name: string,
  locationText: string,
  assortment: Assortment,
  traffic: number,
  daysSinceLastVisit: number,
  accessNotes?: string,
];

export const DOWNTOWN_SITES: SiteRow[] = [
  [
    'Library lobby',
    'Main Library, by the elevators',
    'mixed',
    1.6,
    6,
    'Sign in at the front desk. Opens at 8.',
  ],
  ['Clinic waiting room', 'Harbor Clinic, 2nd floor', 'mixed', 1.1, 6],
  [
    'Depot break room',
    'Transit Depot, gate 4',
    'snacks',
    0.6,
    7,
    'Ask the guard for a visitor badge.',
  ],
  ['Gym entrance', 'Northside Gym', 'drinks', 1.3, 5],
  [
    'Courthouse hall',
    'County Court, ground floor',
    'mixed',
    0.7,
    2,
    'No box cutters past security.',
  ],
  ['College atrium', 'City College', 'mixed', 1.4, 5],
  ['Hotel 3rd floor', 'Pier Hotel', 'mixed', 0.8, 1, 'Use the service elevator.'],
  ['Ferry terminal', 'Pier 11, waiting hall', 'drinks', 1.2, 2],
  ['Museum cloakroom', 'Maritime Museum', 'snacks', 0.6, 4],
  ['City Hall annex', '40 Market Street', 'mixed', 0.6, 3],
];

export const INDUSTRIAL_SITES: SiteRow[] = [
  [
    'Cannery canteen',
    'Bayside Foods, building B',
    'mixed',
    1.5,
    1,
    'Hairnet required past the yellow line.',
  ],
  ['Shipyard gate', 'Dry Dock Road', 'drinks', 1.3, 3],
  ['Parcel hub', 'Swift Freight, dock 12', 'mixed', 1.4, 2],
  ['Print works', 'Inkwell Press, staff room', 'snacks', 0.7, 4],
  ['Tire center', 'Route 9 Auto, lounge', 'mixed', 0.6, 5],
  ['Cold storage', 'Polar Logistics', 'snacks', 0.8, 4],
  ['Truck stop', 'Exit 14 Plaza', 'drinks', 1.2, 1],
];

export const CAMPUS_SITES: SiteRow[] = [
  ['Student union', 'State University, east door', 'mixed', 1.6, 2],
  ['Science building', 'State University, room 104', 'snacks', 1.0, 3],
  ['Dorm A laundry', 'Maple Hall, basement', 'mixed', 1.2, 1, 'Door code is on the key tag.'],
  ['Field house', 'Athletics Center', 'drinks', 1.1, 3],
  ['Law library', 'State University, 3rd floor', 'mixed', 0.7, 6],
  ['Emergency room', 'Hillside Hospital', 'mixed', 1.3, 1],
  ['Nurses’ lounge', 'Hillside Hospital, ward 5', 'snacks', 0.9, 4],
];

export const OPERATOR_SITES: SiteRow[] = [
  ['Laundromat', 'Suds on 5th', 'mixed', 1.3, 6],
  ['Barber shop', 'Kings Cuts', 'drinks', 0.8, 3],
  ['Car wash', 'Shine Express, waiting area', 'mixed', 1.0, 2],
  ['Dance studio', 'Step Up, upstairs', 'drinks', 0.7, 4],
  ['Apartment lobby', 'Elm Court', 'snacks', 0.6, 7],
];
