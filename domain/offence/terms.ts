// A model-labelled list, kept short: hiding an honest word costs more than
// missing a rude one, which can still be reported. Terms are written as the
// filter reads text: no capitals, accents or doubled vowels, and a space for
// a hyphen or an apostrophe. `[s]` is an optional letter.

const listed = (terms: string) => terms.trim().split(/,\s+/);

/** Also a name, a place or a car part, so it counts only after one of the `frames`. */
const framed = (frames: string, words: string) =>
  listed(frames).flatMap(frame =>
    listed(words).map(word => `${frame} ${word}`),
  );

const english = [
  ...listed(`
    arsehole[s], asshole[s], bitch[h], bitches, blowjob[s], bullshit,
    cocksucker[s], cunt[t][s], dickhead[s], dumbass, f u c k, faggot[s], fcking,
    go kill yourself, heil hitler, kiss my ass, nigga[s][z], nigger[s], piss off,
    raghead[s], send nudes, shit[s], shitbox, shithead[s], shithole[s], shitty,
    slut[s], suck my cock, suck my dick, towelhead[s], twat[s], wanker[s],
    wetback[s], whore[s], you bastard[s], you prick, you retard
  `),
  ...framed(
    'you[ ][a]r[e] a, stupid, filthy',
    'bastard, chink, dick, dyke, fag, kike, paki, prick, pussy, retard, spic',
  ),
];

const french = [
  ...listed(`
    bougnoul[e][s], branleur[s], chinetoque[s], connard[s], connasse[s],
    couille[s], encule[r][s], enfoire, faire foutre, gouine[s], merde[s],
    nique[r] ta mere, nique[r] ta race, petasse[s], pouf[f]iasse[s], putain[s],
    pute[s], sale arabe, sale juif, salope[s], suce ma bite, ta gueule,
    tafiole[s], tarlouze[s], te nique[r], trou du cul, youpin[e][s]
  `),
  ...framed('espece de, gros, sale', 'batard, fdp, negre, pd, pede, salaud'),
  // "Sale con" is everyday Spanish.
  ...framed('espece de, gros[s][e], pauvre, t[u] es un[e]', 'con, conne'),
];

export const wholeTerms = [...english, ...french];

/** No honest word holds these, so they count inside a longer one too. */
export const stems = ['fuck'];
