import fc from 'fast-check';
import { offenceIn, withoutOffence } from '@domain/offence/filter';
import { wholeTerms } from '@domain/offence/terms';
import { nameField } from '@domain/schemas/account';
import { sharedNoteField } from '@domain/schemas/fields';
import { preview } from '@domain/threads';

const split = text => text.trim().split(/\s*[|\n]\s*/);

test.each(
  Object.entries({
    French: `
      Désolé, je suis en retard | un gros retard | la queue | contrôle technique
      sens unique | le député | le de\u0301pute\u0301 | une dispute | réputé | un constat
      un gros constat | pauvre conducteur | on va pique-niquer | un pique-nique
      ma salopette | un fagot | un cul-de-sac | reculer | la pédale | le culot
      un pain bâtard | les Enfoirés | une bitte d’amarrage | je connais | râpé
      la voiture est sale | un phoque | une gueule de bois | t’es un conducteur`,
    English: `
      the clutch's bite | pros and cons | the cockpit | the tranny slips
      dirty tranny fluid | a chink in the glass | spic and span | snigger
      retard the timing | a tow hitch | it's hit a post | he has hit it | push it
      wash it | a bit chilly | who're you | who reads it | shiitake | a mishit
      a ball joint | grease nipple | the class holes | Thank you Dick | cocktail
      near a Dick's Sporting Goods | don't kill yourself rushing | Austin PD
      my pussy cat | a Maine Coon | Shiite | no fags in the car | wet back seat`,
    Spanish: 'el coche sale con gasolina | un Seat negro | computadora',
    cars: `
      Ford Escort | Hummer | Passat | Citroën Picasso | Fiat Punto | Cummins
      Mitsubishi Pajero | Nissan Titan | Wankel | Honda Jazz | Mazda Laputa`,
    places: `
      Scunthorpe | Sussex | Essex | Cockburn | Montcuq | Penistone | Bitche
      Puteaux | Niger | Nigeria | Shitterton | Twatt | Condom | Fukuoka | Anus
      Clitheroe | Cumming | Middlesex | Kinoshita | Cap Nègre | Slutsk`,
    people: `
      Dick Van Dyke | Fanny | Wang | Cummings | Hancock | Gay | Harshit Dikshit
      Phuc | Fuchs | Kike | Paki | van de Putte | Bastard | Conard | Salaud
      Dominique | Monique | Cox | Kuntz | Semen | Pornchai | Nazir | Putin`,
    codes: `
      A55 HOL | 8008 | 5318008 | 5H17 | 7175 | PD-123-PD | 1-FDP-455 | NTM 069
      FUK 123 | 4455# | *1337# | $55 | https://example.com/a55?x=sh17`,
  }),
)('honest words pass: %s', (_, texts) => {
  expect(split(texts).filter(text => withoutOffence(text) !== text)).toEqual(
    [],
  );
});

test('abuse is found however it is dressed', () => {
  const texts = split(`
    FUCK off | motherfucker | fuuuuck | ｆｕｃｋ | fu\u200bck | fuсk | F-U-C-K | sh1t!
    a$$hole | b1tch | you're a dick | youre a prick | you are a bastard | _shit_
    Enculé | ENCULÉE | encule\u0301 | fils de pute | l’enfoiré | ta   gueule
    espèce de con | t’es une conne | grosse conne | trou-du-cul | sale bâtard`);
  expect(texts.filter(text => !offenceIn(text))).toEqual([]);
});

test('every term is written so that it can match', () => {
  const fullest = wholeTerms.map(term => term.replace(/[[\]]/g, ''));
  expect(fullest.filter(text => !offenceIn(text))).toEqual([]);
});

test('only the word is hidden, whatever stands around it', () => {
  expect(withoutOffence('Putain, le code est 4821 🚗 shit.')).toBe(
    '******, le code est 4821 🚗 ****.',
  );
  const around = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(around, around, (before, after) => {
      expect(withoutOffence(`${before} salope ${after}`)).toBe(
        `${before} ****** ${after}`,
      );
    }),
    { seed: 5 },
  );
});

test('a word typed backwards is not drawn forwards', () => {
  expect(withoutOffence('\u202etihs')).toBe('tihs');
  expect(sharedNoteField.validate('\u202etihs')).toEqual({ value: 'tihs' });
});

test('a preview hides a word that its end cuts', () => {
  expect(preview(`${'a'.repeat(133)} connard`)).toMatch(/ \*{6}…$/);
});

test('a refusal names the word as it was typed', () => {
  expect(nameField.validate('Gros ENCULÉ').error.details).toMatchObject([
    { type: 'text.offensive', context: { word: 'ENCULÉ' } },
  ]);
});
