export type DemoPerson = {
  displayName: string;
  email: string;
  /** From the ranges that regulators keep for fiction. */
  phone: string;
  licence: { country: string; number: string };
  /** The seed for `drawPortrait`. */
  portrait: number;
};

const person = (
  displayName: string,
  mailbox: string,
  phone: string,
  country: string,
  number: string,
  portrait: number,
): DemoPerson => ({
  displayName,
  email: `${mailbox}@example.com`,
  phone,
  licence: { country, number },
  portrait,
});

// prettier-ignore
export const hosts = {
  maya: person('Maya Delgado', 'maya.delgado', '+14155550111', 'US', 'D4820193', 0),
  marcus: person('Marcus Bell', 'marcus.bell', '+14155550112', 'US', 'B7301846', 3),
  priya: person('Priya Raman', 'priya.raman', '+14155550113', 'US', 'F2958107', 6),
  owen: person('Owen Gallagher', 'owen.gallagher', '+14155550114', 'US', 'C6014729', 21),
  camille: person('Camille Marchand', 'camille.marchand', '+33199001215', 'FR', '15AK40271', 22),
  karim: person('Karim Belkacem', 'karim.belkacem', '+33199001216', 'FR', '18BD73905', 9),
  imogen: person('Imogen Adeyemi', 'imogen.adeyemi', '+442079460117', 'GB', 'ADEYE857146I99KT', 10),
  callum: person('Callum Whitlock', 'callum.whitlock', '+442079460118', 'GB', 'WHITL803229C99RB', 1),
  haruka: person('Haruka Morita', 'haruka.morita', '+18085550119', 'JP', '301248570310', 17),
  kenji: person('Kenji Okabe', 'kenji.okabe', '+18085550120', 'JP', '300961724850', 7),
};

// prettier-ignore
export const renters = {
  nora: person('Nora Castellano', 'nora.castellano', '+14155550131', 'US', 'E5173962', 12),
  theo: person('Theo Lindqvist', 'theo.lindqvist', '+14155550132', 'US', 'A8346051', 13),
  amara: person('Amara Nwosu', 'amara.nwosu', '+14155550133', 'US', 'Y1692480', 2),
  diego: person('Diego Paredes', 'diego.paredes', '+14155550134', 'US', 'D9027514', 19),
  ines: person('Inès Fournier', 'ines.fournier', '+33199001235', 'FR', '20CF18462', 18),
  samir: person('Samir Qureshi', 'samir.qureshi', '+442079460136', 'GB', 'QURES911052S99LM', 15),
  leila: person('Leila Hartley', 'leila.hartley', '+442079460137', 'GB', 'HARTL954186L99DW', 4),
  yuna: person('Yuna Shimizu', 'yuna.shimizu', '+18085550138', 'JP', '301783046920', 14),
  ben: person('Ben Kowalski', 'ben.kowalski', '+14155550139', 'US', 'B4470918', 5),
};

/** Their licences wait at the desk. */
// prettier-ignore
export const newcomers = {
  felix: person('Felix Brandt', 'felix.brandt', '+14155550141', 'US', 'F6203817', 11),
  rosa: person('Rosa Villanueva', 'rosa.villanueva', '+14155550142', 'US', 'V3918264', 8),
};

// prettier-ignore
export const people = {
  ...hosts,
  ...renters,
  ...newcomers,
  sam: person('Sam Okafor', 'sam.okafor', '+14155550151', 'US', 'K7740215', 16),
};

export type PersonKey = keyof typeof people;

/** The dev panel's accounts. A demo person's key is also their user id. */
export const demoAccounts = {
  renter: 'nora',
  host: 'maya',
  support: 'sam',
} as const;
