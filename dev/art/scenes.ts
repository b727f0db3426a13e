import { dice, nth, type Dice } from './chance';
import {
  WIDTH,
  band,
  clouds,
  hedge,
  hills,
  palm,
  peaks,
  pines,
  railing,
  streetLamp,
  sun,
  towers,
  townhouse,
  tree,
} from './scenery';
import { box, fadeY, glow, mix, moved, oval, repeat } from './svg';

type Scene = {
  /** From the zenith down to the horizon. */
  sky: [string, string, string];
  ground: string;
  indoors?: boolean;
  draw(roll: Dice): string[];
};

const ripples = (roll: Dice, from: number, to: number, colour: string) =>
  repeat(30, () =>
    box(
      roll(from, to),
      roll(-122, -20),
      roll(20, 80),
      2,
      colour,
      roll(0.2, 0.6),
      1,
    ),
  );

const studio = (wall: string, floor: string): Scene => ({
  sky: [mix(wall, '#0B1220', 0.22), wall, floor],
  ground: floor,
  indoors: true,
  draw: () => [
    oval(600, -110, 640, 360, 'url(#cloud)', 0.5),
    repeat(6, strip => box(97 + strip * 200, -370, 6, 310, '#FFFFFF', 0.4, 3)),
  ],
});

const WALLS = [
  '#E8D5BC',
  '#C98F76',
  '#C5D5D2',
  '#EFE4D0',
  '#B7C3D6',
  '#DDB9A2',
];

const street = (leaf: string): Scene => ({
  sky: ['#8FC1E8', '#CFE5F3', '#F5F1E4'],
  ground: '#70747B',
  draw: roll => {
    const first = roll(0, 6);
    return [
      repeat(7, index =>
        townhouse(
          index * 200 - 20 * first,
          roll(305, 360),
          nth(WALLS, first + index),
        ),
      ),
      band(-460, 460, 'url(#haze)', 0.65),
      hedge(roll),
      tree(roll, roll(50, 130), 1.35, leaf),
      tree(roll, roll(1070, 1160), 1.3, leaf),
    ];
  },
});

const scenes: Scene[] = [
  {
    // A coast road.
    sky: ['#3F97DA', '#9DD2F0', '#F4F7EE'],
    ground: '#7C8087',
    draw: roll => [
      clouds(roll, 0.8),
      hills(roll, -124, 60, '#8FB5CB'),
      fadeY('sea', [0, '#2B83B4'], [1, '#7AD6D2']),
      band(-125, 125, 'url(#sea)'),
      ripples(roll, 0, WIDTH, '#FFFFFF'),
      band(-20, 20, '#EFE0BF'),
      railing('#FAFAF7'),
      ...[70, 160, 1100].map(x => palm(roll, x, '#2F7D4F')),
    ],
  },
  {
    // A city at dusk.
    sky: ['#1E2858', '#8A5A96', '#FFB680'],
    ground: '#4C4A60',
    draw: roll => [
      oval(roll(300, 900), -70, 560, 240, 'url(#light)', 0.6),
      towers(roll, 350, '#86669A'),
      towers(roll, 260, '#443F70', '#FFD9A0'),
      band(-170, 170, 'url(#haze)', 0.7),
      railing('#2B2C48'),
      streetLamp(90, true),
      streetLamp(1060, true),
    ],
  },
  {
    // Mountains.
    sky: ['#4C8FD3', '#ABD0EE', '#EEF4F5'],
    ground: '#6F757E',
    draw: roll => [
      clouds(roll, 0.7),
      peaks(roll, 380, '#839DBF', '#F8FBFF'),
      band(-240, 240, 'url(#haze)'),
      hills(roll, 0, 130, '#8CB0AB'),
      pines(roll, 50, 95, '#5B8A7E'),
      pines(roll, 16, 150, '#35655A'),
      band(-10, 10, '#6C9560'),
    ],
  },
  street('#55964F'),
  studio('#C9D2DB', '#DDE2E8'),
  {
    // The sea at sunset.
    sky: ['#5C6CB0', '#F5A58C', '#FFE6A8'],
    ground: '#6A5F6B',
    draw: roll => {
      const x = nth([250, 950], roll(0, 2));
      return [
        clouds(roll, 0.3),
        sun(x, -175, 36),
        fadeY('sea', [0, '#E2A192'], [1, '#66719F']),
        band(-125, 125, 'url(#sea)'),
        ripples(roll, x - 90, x + 40, '#FFF1C9'),
        railing('#453B52'),
        ...[90, 1050, 1140].map(at => palm(roll, at, '#33344A')),
      ];
    },
  },
  {
    // A city by day.
    sky: ['#5AA2E0', '#B5D9F3', '#F1F5F6'],
    ground: '#737983',
    draw: roll => [
      clouds(roll, 0.8),
      towers(roll, 390, '#B0C9E0'),
      towers(roll, 300, '#86A5C4', '#EAF4FC'),
      band(-220, 220, 'url(#haze)'),
      ...[90, 1110].map(x => tree(roll, x, roll(0.62, 0.78), '#5C9E62')),
      railing('#5B6B7D'),
    ],
  },
  {
    // Farmland in the morning.
    sky: ['#7DB6DD', '#DCE9E4', '#FFF0C7'],
    ground: '#7B7A79',
    draw: roll => [
      sun(roll(200, 1000), -290, 28),
      clouds(roll, 0.6),
      hills(roll, 0, 250, '#AEC8C4'),
      hills(roll, 0, 180, '#9BBD8E'),
      hills(roll, 0, 115, '#C5C673'),
      hills(roll, 0, 60, '#6F9F58'),
      tree(roll, roll(60, 140), 0.85, '#5B8F45'),
      tree(roll, roll(1060, 1140), 0.65, '#6C9A45'),
      railing('#F4EEDF'),
    ],
  },
  street('#DB8B35'),
  {
    // A desert.
    sky: ['#4F9CC4', '#C9DAD8', '#FFDDB0'],
    ground: '#80746F',
    draw: roll => [
      clouds(roll, 0.45),
      peaks(roll, 290, '#D49A7E', '#E3AE8E'),
      band(-200, 200, 'url(#haze)'),
      hills(roll, 0, 120, '#E3AC78'),
      hills(roll, 0, 60, '#CE8C58'),
    ],
  },
  studio('#2F6B5C', '#5D8479'),
];

/** Unmarked, because titles are set over this part of the picture. */
const road = (colour: string) =>
  band(0, 14, mix(colour, '#F3EFE6', 0.62)) +
  band(14, 8, mix(colour, '#F3EFE6', 0.3)) +
  band(22, 4, '#000000', 0.16) +
  repeat(10, joint => box(joint * 124 + 40, 12, 2, 10, '#000000', 0.14));

/** Gives the backdrop, and the colour of its sky for the car to reflect. */
export function drawScene(seed: number, horizon: number) {
  const {
    sky: [zenith, sky, haze],
    ground,
    indoors,
    draw,
  } = nth(scenes, seed);
  const backdrop = moved(
    `translate(0 ${horizon})`,
    fadeY('sky', [0, zenith], [0.52, sky], [0.9, haze]),
    fadeY('haze', [0, haze, 0], [1, haze, 0.8]),
    fadeY(
      'ground',
      [0, mix(ground, haze, 0.25)],
      [0.35, ground],
      [1, mix(ground, '#0B1220', 0.42)],
    ),
    glow('cloud', '#FFFFFF'),
    glow('light', '#FFE7B3'),
    band(-horizon, horizon, 'url(#sky)'),
    ...draw(dice(seed)),
    band(0, 400, 'url(#ground)'),
    indoors ? oval(600, 80, 640, 90, 'url(#cloud)', 0.35) : road(ground),
  );
  return { backdrop, sky };
}
