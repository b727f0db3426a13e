import type { CarRow } from './carRow';

// prettier-ignore
export const tokyo: CarRow[] = [
  [
    [2022, 'Toyota', 'Aqua', 5, 'hybrid', 'auto', '品川 500 さ 28-14'], ['hatch', 'sky', 567],
    ['1-20 Jinnan, Shibuya, Tokyo', 35.6625, 139.7003],
    ['haruka', 'instant', 'connected', 'everyday'], [900, 5500, { km: 8, fee: 2000 }],
    'Narrow enough for any back street, with English navigation and a toll card reader.',
  ],
  [
    [2020, 'Honda', 'Fit', 5, 'hybrid', 'auto', '杉並 501 た 63-07'], ['hatch', 'white', 580],
    ['3-22 Koenji-kita, Suginami, Tokyo', 35.7062, 139.6492],
    ['kenji', 'instant', 'lockbox', 'pets'], [800, 4400],
    'Great visibility and far more room than you expect. Two minutes from Koenji station.',
  ],
  [
    [2022, 'Toyota', 'Alphard', 7, 'hybrid', 'auto', '練馬 300 な 80-08'], ['van', 'black', 587],
    ['6-12 Nishi-Shinjuku, Shinjuku, Tokyo', 35.693, 139.689],
    ['haruka', 'instant', 'connected', 'pristine'], [2800, 17000, { km: 25, fee: 4500 }],
    'Reclining captain’s chairs make it the most comfortable way to take the family to Hakone.',
  ],
  [
    [2021, 'Subaru', 'Forester', 5, 'hybrid', 'auto', '世田谷 300 ほ 41-92'], ['suv', 'white', 596],
    ['2-14 Sangenjaya, Setagaya, Tokyo', 35.6425, 139.6692],
    ['kenji', 'instant', 'lockbox', 'outdoors'], [1500, 9200],
    'All-wheel drive, with snow tyres in winter. Ready for Nagano or the Fuji lakes.',
  ],
  [
    [2021, 'Nissan', 'Leaf', 5, 'electric', 'auto', '品川 300 め 17-35'], ['hatch', 'teal', 608],
    ['1-18 Kamimeguro, Meguro, Tokyo', 35.6456, 139.6989],
    ['haruka', 'instant', 'connected', 'charge'], [1100, 6600],
    'Quiet and simple to drive, with cameras all round for tight car parks.',
  ],
  [
    [2021, 'Lexus', 'LS 500h', 5, 'hybrid', 'auto', '品川 330 す 50-01'], ['luxury', 'silver', 617],
    ['6-8 Roppongi, Minato, Tokyo', 35.6611, 139.7315],
    ['haruka', 'request', 'connected', 'pristine'], [4500, 28000, { km: 20, fee: 5000 }],
    'Cut-glass trim and a hushed ride. Delivery to Haneda is available.',
  ],
  [
    [2020, 'Honda', 'NSX', 2, 'hybrid', 'auto', '品川 332 ら 19-90'], ['exotic', 'red', 637],
    ['5-6 Minami-Aoyama, Minato, Tokyo', 35.663, 139.7128],
    ['kenji', 'request', 'connected', 'sport'], [9800, 59000],
    'A hybrid supercar that is gentle in town and thrilling on the Hakone Turnpike.',
  ],
  [
    [2022, 'Mazda', '3 Sedan', 5, 'petrol', 'auto', '足立 301 そ 72-46'], ['saloon', 'red', 640],
    ['2-10 Kaminarimon, Taito, Tokyo', 35.71, 139.7955],
    ['kenji', 'instant', 'connected', 'everyday'], [1200, 7400, { km: 10, fee: 2500 }],
    'A handsome saloon with a fine stereo, a short walk from Senso-ji.',
  ],
  [
    [2021, 'Toyota', 'Hilux', 5, 'diesel', 'auto', '江東 100 せ 35-58'], ['truck', 'orange', 656],
    ['3-5 Kiyosumi, Koto, Tokyo', 35.681, 139.7982],
    ['kenji', 'instant', 'lockbox', 'loads'], [1900, 12000],
    'Room for bikes, tents and firewood. It is long, so check your car park first.',
  ],
  [
    [2020, 'Nissan', 'Serena', 7, 'hybrid', 'auto', '練馬 502 ゆ 94-23'], ['van', 'blue', 668],
    ['2-25 Minami-Ikebukuro, Toshima, Tokyo', 35.7277, 139.7146],
    ['haruka', 'instant', 'lockbox', 'pets'], [1600, 9800],
    'Sliding doors, a low floor and seven seats. A child seat is free on request.',
  ],
];
