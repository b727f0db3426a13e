import { checkCarsLocked } from './access';
import { checkCalendars } from './calendar';
import { checkDerived, checkThreads } from './derived';
import { checkEarnings } from './earnings';
import { checkMoney } from './money';
import { checkSettled } from './settled';

// No check imports the product's logic: each works out its own answer.

const always = [checkCalendars, checkMoney, checkDerived, checkEarnings];
const atRest = [checkSettled, checkThreads, checkCarsLocked];

export const checkSafety = soak => always.forEach(check => check(soak));

export const checkEverything = soak =>
  [...always, ...atRest].forEach(check => check(soak));
