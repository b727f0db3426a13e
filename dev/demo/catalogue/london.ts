import type { CarRow } from './carRow';

// prettier-ignore
export const london: CarRow[] = [
  [
    [2021, 'Volkswagen', 'Golf', 5, 'petrol', 'manual', 'LD21 KVR'], ['hatch', 'navy', 454],
    ['150 Upper Street, London N1', 51.5403, -0.1027],
    ['imogen', 'instant', 'connected', 'everyday'], [800, 4400, { km: 8, fee: 1500 }],
    'Does everything well and is ULEZ compliant. The resident’s permit covers the surrounding streets.',
  ],
  [
    [2018, 'Ford', 'Fiesta', 5, 'petrol', 'manual', 'EK18 WPM'], ['hatch', 'red', 470],
    ['40 Broadway Market, London E8', 51.5366, -0.0616],
    ['callum', 'instant', 'lockbox', 'pets'], [600, 2600],
    'A cheerful runabout by London Fields. Dogs are very welcome.',
  ],
  [
    [2022, 'Kia', 'Niro EV', 5, 'electric', 'auto', 'LB72 NRO'], ['suv', 'teal', 479],
    ['60 Northcote Road, London SW11', 51.458, -0.166],
    ['imogen', 'instant', 'connected', 'charge'], [1000, 5800, { km: 10, fee: 1800 }],
    'Brighton and back without charging. A charge card is in the glovebox.',
  ],
  [
    [2022, 'Land Rover', 'Discovery Sport', 7, 'diesel', 'auto', 'LR22 DSV'], ['suv', 'green', 491],
    ['120 Westbourne Grove, London W2', 51.5152, -0.1945],
    ['callum', 'request', 'connected', 'outdoors'], [1700, 9500],
    'Seven seats and four-wheel drive, ten minutes from the road to the Cotswolds.',
  ],
  [
    [2021, 'Volkswagen', 'Transporter Shuttle', 9, 'diesel', 'auto', 'GF21 TSH'], ['van', 'white', 505],
    ['100 Bermondsey Street, London SE1', 51.5002, -0.0818],
    ['callum', 'instant', 'lockbox', 'loads'], [1500, 8800],
    'Nine seats for a team, a band or a big family. You can drive it on an ordinary licence.',
  ],
  [
    [2019, 'Jaguar', 'XJ', 5, 'diesel', 'auto', 'LJ19 XJL'], ['luxury', 'black', 510],
    ['80 Marylebone High Street, London W1', 51.5207, -0.1519],
    ['imogen', 'instant', 'connected', 'pristine'], [2400, 13500, { km: 25, fee: 4000 }],
    'Long wheelbase, quilted leather and a panoramic roof. Wedding ribbons on request.',
  ],
  [
    [2020, 'Audi', 'R8', 2, 'petrol', 'auto', 'RV70 AUD'], ['exotic', 'lime', 518],
    ['200 King’s Road, London SW3', 51.4877, -0.1685],
    ['callum', 'request', 'connected', 'sport'], [7500, 42000, { km: 20, fee: 7000 }],
    'A V10 that is as easy in traffic as any Audi. Mind the width restrictions.',
  ],
  [
    [2021, 'BMW', '330e', 5, 'hybrid', 'auto', 'YH71 BME'], ['saloon', 'blue', 536],
    ['30 Greenwich South Street, London SE10', 51.4768, -0.013],
    ['imogen', 'instant', 'connected', 'everyday'], [1300, 7000],
    'Electric around town, petrol for the motorway, and good to drive on both.',
  ],
  [
    [2020, 'Toyota', 'Hilux', 5, 'diesel', 'manual', 'WN20 HLX'], ['truck', 'grey', 546],
    ['250 Kentish Town Road, London NW5', 51.5494, -0.1408],
    ['callum', 'instant', 'lockbox', 'loads'], [1300, 7400],
    'Carries a tonne and shrugs it off. Straps and a tarpaulin are included.',
  ],
  [
    [2022, 'Toyota', 'Corolla', 5, 'hybrid', 'auto', 'LM22 TCH'], ['hatch', 'silver', 551],
    ['50 Atlantic Road, London SW9', 51.4618, -0.1124],
    ['imogen', 'instant', 'connected', 'everyday'], [800, 4200],
    'A smooth hybrid automatic, three minutes from Brixton station.',
  ],
];
