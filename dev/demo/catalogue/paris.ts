import type { CarRow } from './carRow';

// prettier-ignore
export const paris: CarRow[] = [
  [
    [2021, 'Renault', 'Clio', 5, 'petrol', 'manual', 'FX-482-KD'], ['hatch', 'orange', 344],
    ['40 rue de Bretagne, 75003 Paris', 48.8632, 2.362],
    ['camille', 'instant', 'connected', 'everyday'], [700, 3200],
    'An easy city car with parking sensors and its own underground space in the Marais.',
  ],
  [
    [2022, 'Peugeot', 'e-208', 5, 'electric', 'auto', 'GH-157-RB'], ['hatch', 'yellow', 358],
    ['60 rue Oberkampf, 75011 Paris', 48.8646, 2.3732],
    ['karim', 'instant', 'connected', 'charge'], [800, 4100, { km: 8, fee: 1500 }],
    'Electric and welcome in every low-emission zone. It does Giverny and back on one charge.',
  ],
  [
    [2022, 'Peugeot', '3008', 5, 'hybrid', 'auto', 'GE-903-TM'], ['suv', 'blue', 370],
    ['50 rue du Commerce, 75015 Paris', 48.8463, 2.2953],
    ['camille', 'instant', 'connected', 'pets'], [1200, 6600, { km: 15, fee: 2500 }],
    'A comfortable family SUV for weekends in Normandy, with a toll badge on the windscreen.',
  ],
  [
    [2019, 'Citroën', 'C3', 5, 'petrol', 'manual', 'FG-326-LP'], ['hatch', 'white', 382],
    ['30 rue des Abbesses, 75018 Paris', 48.8848, 2.3374],
    ['karim', 'instant', 'lockbox', 'everyday'], [600, 2700],
    'Soft seats, small outside and cheap to fill.',
  ],
  [
    [2021, 'Renault', 'Trafic', 9, 'diesel', 'manual', 'FZ-718-VC'], ['van', 'grey', 387],
    ['120 avenue Daumesnil, 75012 Paris', 48.8434, 2.3848],
    ['karim', 'instant', 'lockbox', 'loads'], [1500, 8500],
    'Nine seats and room for nine bags. Winter tyres are on from November.',
  ],
  [
    [2022, 'DS', '9 E-Tense', 5, 'hybrid', 'auto', 'GJ-264-DS'], ['luxury', 'wine', 400],
    ['70 avenue Victor-Hugo, 75016 Paris', 48.8705, 2.2871],
    ['camille', 'request', 'connected', 'pristine'], [2200, 12500, { km: 25, fee: 4000 }],
    'French luxury with stitched leather and massaging seats. Silent across town.',
  ],
  [
    [2021, 'Alpine', 'A110', 2, 'petrol', 'auto', 'GA-110-NE'], ['exotic', 'blue', 409],
    ['35 rue de Grenelle, 75007 Paris', 48.8538, 2.327],
    ['camille', 'request', 'connected', 'sport'], [3800, 21000],
    'Light, agile and at its best on the small roads of the Chevreuse valley.',
  ],
  [
    [2023, 'Tesla', 'Model 3', 5, 'electric', 'auto', 'GN-549-AW'], ['saloon', 'white', 419],
    ['100 avenue de France, 75013 Paris', 48.8304, 2.3762],
    ['karim', 'instant', 'connected', 'charge'], [1400, 7800, { km: 12, fee: 2000 }],
    'The navigation plans your charging stops, so Lyon or Bordeaux is simple.',
  ],
  [
    [2020, 'Dacia', 'Duster', 5, 'petrol', 'manual', 'FR-871-HJ'], ['suv', 'sand', 436],
    ['80 avenue Jean-Jaurès, 75019 Paris', 48.8846, 2.379],
    ['karim', 'instant', 'lockbox', 'outdoors'], [800, 3800],
    'Sturdy and roomy. Two bouldering pads fit in the boot for Fontainebleau.',
  ],
  [
    [2021, 'Ford', 'Ranger', 5, 'diesel', 'auto', 'GB-635-XS'], ['truck', 'silver', 450],
    ['90 rue d’Alésia, 75014 Paris', 48.8287, 2.324],
    ['camille', 'request', 'lockbox', 'loads'], [1500, 8200],
    'A double cab with a covered bed, handy for flea-market finds.',
  ],
];
