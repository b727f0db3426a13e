import {
  chooseTimes,
  enterCard,
  openCar,
  reprice,
  truckOnOffer,
} from '../support/bookingSteps';
import { june, YEAR } from '../support/dates';
import {
  button,
  expect,
  keeps,
  line,
  setPhone,
  shown,
  tap,
  test,
} from '../support/journey';

const expectTrip = page => expect(page).toHaveURL(/\/trips\/\w+/);

const charges = async world =>
  (await world.observe()).holds
    .filter(hold => hold.state !== 'released')
    .map(hold => `${hold.state} ${hold.amount}`);

const actionOf = request =>
  request.url().endsWith('/api') ? request.postDataJSON()?.data.action : null;

/** Taps Pay, and keeps the call from the server until the test lets it go. */
async function payHeldUp(page) {
  let held;
  await page.route('**/api', route =>
    !held && actionOf(route.request()) === 'trip.book'
      ? (held = route)
      : route.continue(),
  );
  await tap(page, /^Pay/);
  await expect.poll(() => !!held).toBe(true);
  return held;
}

/** Taps Pay, and gives the call, which never leaves: a held one can slip out on reload. */
async function payUnsent(page) {
  await page.evaluate(() => {
    const send = window.fetch;
    window.fetch = (url, request) =>
      String(request?.body).includes('trip.book')
        ? new Promise(() => (window.unsent = JSON.parse(request.body).data))
        : send(url, request);
  });
  await tap(page, /^Pay/);
  return (await page.waitForFunction(() => window.unsent)).jsonValue();
}

test('acceptance 4: five hours cost $55', async ({ world, open }) => {
  const { renter, car } = await truckOnOffer(world, {
    shots: ['left', 'front'],
  });
  const page = await openCar(open, renter, car);
  await tap(page, 'Next photo');
  await expect(shown(page, '2/2')).toBeVisible();

  const calls = [];
  page.on('request', request => calls.push(actionOf(request)));
  await chooseTimes(page, [4, 10], [4, 15]);
  await expect(
    shown(page, /^Free cancellation before Jun 3, 10:00/),
  ).toBeVisible();
  await tap(page, 'Book');
  await expect(button(page, 'Pay $55')).toBeVisible();
  await expect(shown(page, 'Hourly rate')).toBeVisible();
  await expect(line(page, 'Subtotal: $50')).toBeVisible();
  await expect(line(page, 'Service fee: $5')).toBeVisible();
  await expect(line(page, 'Total: $55')).toBeVisible();
  await expect(shown(page, 'Trip emissions offset')).toBeVisible();
  await expect(shown(page, '$15 for each started late hour')).toBeVisible();
  expect(calls.filter(Boolean)).toEqual([]);
});

test('acceptance 5: 26 hours are daily, and 23 are offered a cheaper day', async ({
  world,
  open,
}) => {
  const { renter, car } = await truckOnOffer(world);
  const page = await openCar(open, renter, car);
  await chooseTimes(page, [4, 10], [5, 12]);
  await expect(shown(page, 'Daily rate')).toBeVisible();
  await expect(line(page, 'Subtotal: $80')).toContainText(
    '1 day × $60 + 2 h × $10',
  );

  await chooseTimes(page, [4, 10], [5, 9]);
  await tap(page, /^Take 24 h and save \$187/);
  await expect(line(page, 'Total: $66')).toBeVisible();
});

test('acceptance 6: of two who pay, one is confirmed and the other is told', async ({
  world,
  open,
}) => {
  const { renter, car } = await truckOnOffer(world);
  const [winner, loser] = await Promise.all([
    openCar(open, renter, car),
    openCar(open, await world.person(), car),
  ]);
  await Promise.all([tap(winner, 'Book'), tap(loser, 'Book')]);
  const slower = await payHeldUp(loser);
  await tap(winner, 'Pay $33');
  await expectTrip(winner);
  await slower.continue();
  await expect(shown(loser, 'Someone just booked these times')).toBeVisible();
  expect(await world.all('bookings')).toMatchObject([
    { renterId: renter.id, status: 'confirmed' },
  ]);
  expect(await charges(world)).toEqual(['captured 3300']);

  // The live car shows a second conflict before any tap.
  await tap(loser, 'Change times');
  await loser.getByLabel('Start time').selectOption(String(14 * 60));
  await tap(loser, 'Use these times');
  await tap(loser, 'Book');
  await expect(button(loser, 'Pay $33')).toBeVisible();
  await world.book(renter, car, { start: june(2, 15) });
  await expect(shown(loser, 'Someone just booked these times')).toBeVisible();
  await expect(button(loser, 'Pay $33')).toBeHidden();
});

test('acceptance 7: delivery is refused 15 km away, and needs a day’s notice', async ({
  world,
  open,
}) => {
  const { renter, car } = await truckOnOffer(world, {
    deliveryEnabled: true,
  });
  const south = km => ({ lat: car.lat - km / 111.2, lng: car.lng });
  const page = await openCar(open, renter, car, {
    phone: { place: south(15) },
  });
  await tap(page, /^Deliver it to me/, 'radio');
  await page.getByRole('textbox').first().fill('12 Hill Road');
  await expect(shown(page, 'outside the 6.2 mi delivery radius')).toBeVisible();
  await expect(button(page, 'Confirm place')).toBeDisabled();

  await setPhone(page, { place: south(5) });
  await tap(page, 'Use my location');
  await tap(page, 'Confirm place');
  await expect(shown(page, 'Delivery needs 24 h notice')).toBeVisible();
  await chooseTimes(page, [4, 10], [4, 15]);
  await tap(page, /^I’ll collect it/, 'radio');
  await expect(line(page, 'Total: $55')).toBeVisible();
  await tap(page, /^Deliver it to me/, 'radio');
  await expect(line(page, 'Delivery fee: $20')).toBeVisible();
  await tap(page, 'Book');
  await tap(page, 'Pay $75');
  await expectTrip(page);
  expect(await world.all('bookings')).toMatchObject([
    { total: 7500, delivery: { address: '12 Hill Road' } },
  ]);
});

test('three taps: from Home to a confirmed trip in one call', async ({
  world,
  open,
}) => {
  await world.car(await world.person());
  const page = await open(await world.person());
  await tap(page, /Ford F-150/);
  const calls = [];
  page.on('request', request => calls.push(actionOf(request)));
  await tap(page, 'Book');
  await tap(page, 'Pay $33');
  await expectTrip(page);
  await expect(shown(page, /^Confirmed$/)).toBeVisible();
  expect(calls.filter(name => /^(trip|card)\./.test(name))).toEqual([
    'trip.book',
  ]);
});

test('checkout: a decline, being offline and a new price each keep the form', async ({
  world,
  open,
}) => {
  const { host, renter, car } = await truckOnOffer(
    world,
    {},
    { cardNumber: null },
  );
  const page = await openCar(open, renter, car);
  const toldTheNumber = [];
  page.on('request', request => {
    if (/4000.?0000.?0000.?9995/.test(request.postData())) {
      toldTheNumber.push(new URL(request.url()).pathname);
    }
  });
  await chooseTimes(page, [4, 10], [4, 15]);
  await tap(page, 'Book');
  await tap(page, 'Add a card');
  await enterCard(page, ' 4000-0000-0000-9995 ', `9 / ${YEAR + 3}`);
  await tap(page, 'Pay $55');
  await expect(shown(page, 'declined for lack of funds')).toBeVisible();
  await expect(button(page, 'Add a card')).toBeInViewport();
  expect(toldTheNumber).toEqual(['/stand-ins/payments/tokens']);

  await tap(page, 'Add a card');
  await enterCard(page, '5555555555554444');
  await expect(page.getByRole('radio', { name: /4444/ })).toBeChecked();
  await setPhone(page, { network: 'offline' });
  await tap(page, 'Pay $55');
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await setPhone(page, { network: 'online' });

  await reprice(world, host, car, 1200);
  await expect(shown(page, 'was $55 and is now $66')).toBeVisible();
  expect(await charges(world)).toEqual([]);
  await tap(page, 'Continue at $66');
  await tap(page, 'Pay $66');
  await expectTrip(page);
  expect(await charges(world)).toEqual(['captured 6600']);
});

test('resume: an app killed during payment comes back to the truth', async ({
  world,
  open,
}) => {
  const { renter, car } = await truckOnOffer(world);
  const page = await openCar(open, renter, car);
  await tap(page, 'Book');
  await button(page, 'Pay $33').waitFor();
  // By now the search suggests a later hour, but Checkout keeps its own.
  await world.setClock(june(2, 7) + 45 * 60_000);
  const sent = await payUnsent(page);
  await keeps(page, sent.requestId);
  await page.goto('/');
  await tap(page, /^Check your payment/);
  await expect(shown(page, 'Your payment was interrupted')).toBeVisible();
  const repeated = await payUnsent(page);
  expect(repeated).toEqual(sent);
  expect(sent.input.start).toBe(june(2, 9));

  // This time the server acts, and only its answer is lost.
  await renter.call('trip.book', sent.input, sent.requestId);
  await page.goto('/');
  await tap(page, /^Your booking went through/);
  await expectTrip(page);
  expect(await charges(world)).toEqual(['captured 3300']);
});

test('cards: a default is chosen, and the last stays for a trip', async ({
  world,
  open,
}) => {
  const { renter } = await world.trip('confirmed');
  const page = await open(renter, 'cards');
  await tap(page, 'Add a card');
  await enterCard(page, '5555555555554444');
  await expect(button(page, /4444.*Default/)).toBeVisible();
  await tap(page, /^Visa ending 4242/);
  await tap(page, 'Make default');
  await tap(page, /4242.*Default/);
  await tap(page, 'Remove card');
  await tap(page, /4444.*Default/);
  await tap(page, 'Remove card');
  await expect(shown(page, 'a trip still needs one')).toBeVisible();
});
