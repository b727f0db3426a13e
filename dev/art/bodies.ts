export type CarBody =
  | 'hatch'
  | 'saloon'
  | 'suv'
  | 'truck'
  | 'van'
  | 'luxury'
  | 'exotic';

type Spot = [x: number, y: number];

/** In centimetres: x runs from the nose to the tail, y up from the road. */
export type Body = {
  length: number;
  width: number;
  height: number;
  /** The heights of the sill, the headlamps and the foot of the windows. */
  sill: number;
  nose: number;
  belt: number;
  axles: [front: number, rear: number];
  tyre: number;
  spokes: number;
  caliper?: string;
  /** Unpainted arches and sills. */
  rugged?: boolean;
  grille: [halfWidth: number, depth: number, bars?: 'upright'];
  tail: 'bar' | 'split' | 'upright' | 'pickup' | 'vented';
  mirror: Spot;
  handles: Spot[];
  /** The paths of the side view. */
  outline: string;
  windows: string;
  screens: string;
  pillars: string;
  shutLines: string;
  headlamp: string;
  tailLamp: string;
  trim: string;
  rails?: string;
};

export const bodies: Record<CarBody, Body> = {
  hatch: {
    length: 420,
    width: 178,
    height: 147,
    sill: 18,
    nose: 71,
    belt: 98,
    axles: [84, 344],
    tyre: 33,
    spokes: 5,
    grille: [42, 12],
    tail: 'split',
    mirror: [146, 101],
    handles: [
      [216, 87],
      [310, 91],
    ],
    outline:
      'M12 18L3 22Q5 32 1 42C-1 54 2 63 9 70C26 84 70 94 110 98C138 115 168 136 196 142C240 150 320 147 384 138L385 134L379 131Q396 116 409 100Q415 94 414 72Q421 64 420 52Q419 34 408 28L376 21L300 18Z',
    windows:
      'M134 96C158 114 180 131 204 136C240 141 295 140 328 135Q346 124 354 112Q346 104 330 103Z',
    screens:
      'M111 98C138 115 168 136 193 141Q160 119 124 97ZM379 131Q396 116 408 101L393 104Q380 117 366 131Z',
    pillars: 'M232 95L240 145H251L247 95ZM316 100L312 140H316L322 100Z',
    shutLines:
      'M133 95C125 78 128 50 132 27H290C296 58 312 74 326 80Q334 90 332 103M239 99Q232 60 236 27M58 84Q95 93 124 96M46 72L54 58M378 60L412 69',
    headlamp: 'M6 65Q10 73 20 77Q40 82 60 82Q50 72 34 68Z',
    tailLamp: 'M416 96L372 96Q378 88 392 84L416 82Z',
    trim: 'M0 46L22 46Q30 38 31 28L3 27ZM382 20L386 33L422 39V20Z',
  },
  saloon: {
    length: 470,
    width: 184,
    height: 144,
    sill: 18,
    nose: 68,
    belt: 98,
    axles: [88, 370],
    tyre: 34.5,
    spokes: 5,
    grille: [42, 19],
    tail: 'split',
    mirror: [166, 101],
    handles: [
      [240, 87],
      [338, 90],
    ],
    outline:
      'M12 18L3 22Q5 32 1 42C-1 54 1 62 7 68C22 82 80 93 132 97C160 114 188 134 215 140C250 147 310 145 345 136C372 128 395 116 420 108Q445 105 465 105Q462 96 465 88L465 72Q471 64 470 52Q468 34 455 29L405 21L320 18Z',
    windows:
      'M155 95C178 113 198 129 222 134C255 140 305 138 335 131Q362 123 384 109Q376 103 360 102Z',
    screens:
      'M133 97C160 114 188 134 212 139Q180 118 146 96ZM350 134C374 127 395 116 418 108L406 107Q380 122 350 134Z',
    pillars: 'M255 95L263 145H274L270 95ZM344 100L336 140H340L350 100Z',
    shutLines:
      'M150 94C138 78 139 50 143 27H316C322 58 338 74 352 81Q360 90 360 102M262 98Q255 60 259 27M60 81Q100 92 144 95M48 69L56 59M404 60L428 85',
    headlamp: 'M4 62Q8 70 18 74Q40 79 62 79Q52 69 34 65Z',
    tailLamp: 'M467 97L412 95Q422 87 440 85L467 84Z',
    trim: 'M0 44L22 45Q31 38 33 27L3 26ZM412 20L416 31L472 39V20Z',
  },
  luxury: {
    length: 515,
    width: 192,
    height: 147,
    sill: 18,
    nose: 72,
    belt: 100,
    axles: [88, 400],
    tyre: 37,
    spokes: 10,
    grille: [40, 29, 'upright'],
    tail: 'bar',
    mirror: [190, 103],
    handles: [
      [264, 88],
      [370, 89],
    ],
    outline:
      'M12 18L2 22Q5 32 1 42L1 66Q2 76 10 80C40 92 105 98 156 100C182 117 208 137 236 143C275 150 335 148 372 139C400 131 424 116 450 108Q485 105 508 101Q507 94 510 86L510 70Q516 62 515 52Q513 34 500 29L440 21L340 18Z',
    windows:
      'M179 98C200 115 220 132 243 137C280 143 330 141 360 135Q394 126 412 110Q412 102 396 102Z',
    screens:
      'M157 100C182 117 208 137 233 142Q202 121 170 99ZM378 137C402 129 424 116 448 108L436 108Q408 125 378 137Z',
    pillars: 'M280 95L286 148H297L295 95ZM376 100L370 140H374L382 100Z',
    shutLines:
      'M172 97C158 80 158 50 161 27H344C350 60 368 78 384 84Q392 92 391 102M287 100Q281 60 284 27M14 80Q80 95 168 98M46 70L54 62M436 62L464 84M134 58H152M135 54H152',
    headlamp: 'M4 66L6 76Q30 82 58 81Q52 71 38 68Z',
    tailLamp: 'M512 94L450 92Q462 84 482 83L512 82Z',
    trim: 'M0 44L24 45Q31 38 32 27L3 26ZM446 20L450 31L517 38V20Z',
  },
  suv: {
    length: 465,
    width: 190,
    height: 172,
    sill: 27,
    nose: 90,
    belt: 116,
    axles: [92, 368],
    tyre: 39,
    spokes: 6,
    rugged: true,
    grille: [46, 28],
    tail: 'bar',
    mirror: [158, 119],
    handles: [
      [234, 104],
      [332, 108],
    ],
    outline:
      'M20 27L6 34Q4 46 1 56L1 80Q2 92 12 97C40 108 90 113 126 115C150 133 174 155 198 162C240 170 350 169 432 159L433 155L426 152Q442 134 455 118Q461 110 459 84Q466 76 465 62Q464 44 450 37L410 29L320 27Z',
    windows:
      'M147 113C167 131 185 150 206 156C250 162 330 160 384 155Q400 145 408 133Q392 122 366 120Z',
    screens:
      'M127 115C150 133 174 155 195 161Q168 137 139 114ZM426 152Q442 134 454 119L440 122Q428 138 414 152Z',
    pillars: 'M248 112L255 165H267L264 112ZM348 115L339 165H349L362 115Z',
    shutLines:
      'M146 112C139 96 142 70 146 40H312C318 72 332 88 348 95Q357 106 356 119M256 116Q250 80 253 40M62 101Q100 110 138 113M48 88L56 72M408 74L458 82',
    headlamp: 'M2 84Q5 93 14 95Q40 100 66 99Q58 90 40 87Z',
    tailLamp: 'M462 114L404 114Q412 106 432 103L462 101Z',
    trim: 'M0 68L20 68Q28 60 29 50L0 48ZM0 42L60 44V20H0ZM405 20V50L467 57V20Z',
    rails: 'M222 166Q228 171 240 171.5Q320 174 390 168L402 163',
  },
  truck: {
    length: 545,
    width: 198,
    height: 186,
    sill: 36,
    nose: 104,
    belt: 128,
    axles: [96, 424],
    tyre: 42,
    spokes: 6,
    rugged: true,
    grille: [54, 35],
    tail: 'pickup',
    mirror: [166, 132],
    handles: [
      [240, 114],
      [332, 115],
    ],
    outline:
      'M22 35L6 42L0 60V74L3 78V104Q4 115 16 118C50 125 100 128 136 129C156 147 178 171 200 180C235 187 310 187 346 184Q356 183 358 174L366 134H538Q542 133 542 126V74L546 72V54L520 49L470 42L360 36Z',
    windows:
      'M157 124C172 144 189 166 207 173C240 178 300 178 332 176Q339 175 340 168L344 138Q343 131 334 131L196 128Z',
    screens: 'M137 129C156 147 178 171 197 178Q174 152 149 128Z',
    pillars: 'M255 120L259 182H273L272 120Z',
    shutLines:
      'M155 123C148 104 151 74 154 48H336Q350 50 351 70L349 132M264 128V48M366 134L364 40M56 115Q100 124 148 126M46 94L54 78M4 77H50',
    headlamp: 'M2 95V110Q20 114 50 113Q50 102 38 97Z',
    tailLamp: 'M544 124H524Q522 104 530 90H544Z',
    trim: 'M0 70H24L28 56L60 54V30H0ZM366 136H544V130H366ZM496 40L502 70L548 73V40Z',
  },
  van: {
    length: 500,
    width: 194,
    height: 190,
    sill: 22,
    nose: 87,
    belt: 116,
    axles: [94, 400],
    tyre: 35.5,
    spokes: 7,
    grille: [47, 21],
    tail: 'upright',
    mirror: [134, 119],
    handles: [
      [206, 102],
      [244, 102],
    ],
    outline:
      'M14 22L4 27Q4 38 1 48L1 70Q3 86 14 94C34 106 64 113 88 116C116 140 146 170 176 181C215 192 400 191 478 186L484 182L481 178Q494 146 497 116L497 68Q502 62 501 50Q500 34 490 29L440 23L340 22Z',
    windows:
      'M112 113C134 137 158 163 184 171C230 178 400 177 456 174Q464 173 466 165L475 130Q475 122 465 122Z',
    screens:
      'M89 116C116 140 146 170 173 180Q138 148 103 115ZM482 175Q492 148 496 122L488 123Q484 150 476 175Z',
    pillars:
      'M219 110L224 182H240L237 110ZM350 110V182H366L368 110ZM146 110L152 165H156L151 110Z',
    shutLines:
      'M120 112Q122 88 136 70Q143 52 143 31H348Q352 66 359 76V119M228 115Q224 70 226 31M362 106H470M58 103Q80 111 102 114M46 83L56 62M438 60L496 66',
    headlamp: 'M4 79Q8 89 18 94Q40 100 62 100Q54 87 36 82Z',
    tailLamp: 'M499 118L482 117Q479 98 486 80H499Z',
    trim: 'M0 54L22 54Q30 44 31 33L3 32ZM442 20L444 34L503 41V20Z',
  },
  exotic: {
    length: 455,
    width: 198,
    height: 117,
    sill: 12,
    nose: 58,
    belt: 83,
    axles: [104, 366],
    tyre: 35,
    caliper: '#C8232C',
    spokes: 5,
    grille: [0, 0],
    tail: 'vented',
    mirror: [166, 87],
    handles: [[250, 73]],
    outline:
      'M6 12L0 15L7 22L1 38C14 54 50 72 88 79Q108 82 126 81C156 96 186 112 216 116C250 119 280 115 310 108C350 99 400 94 432 92L454 95L450 82L453 62Q457 52 453 42L442 22L404 14L320 12Z',
    windows:
      'M156 80C178 95 198 107 222 110C250 112 280 108 304 100L318 93Q290 85 250 83Z',
    screens:
      'M124 81C156 96 186 112 212 115Q180 101 146 80ZM304 109C345 100 380 96 404 94L370 93Q335 98 304 109Z',
    pillars: 'M272 80L278 115H284L281 80Z',
    shutLines:
      'M154 79C146 62 148 40 156 24H250Q272 48 277 85M66 62L72 56M404 60L424 76',
    headlamp: 'M14 47Q34 62 66 70Q58 58 42 52Z',
    tailLamp: 'M454 84L414 84Q424 77 454 76Z',
    trim: 'M0 36L38 36L50 20L4 19ZM0 16H70V10H0ZM286 74Q306 79 326 77Q318 52 296 34L274 30Q296 52 286 74ZM406 10L412 34L458 48V10Z',
  },
};
