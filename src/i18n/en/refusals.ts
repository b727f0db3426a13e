export const refusals = {
  offline:
    'You are offline. This needs a connection; nothing you entered is lost.',
  noAnswer:
    'Kerbkey did not answer. Check your connection and try again; nothing will happen twice.',
  unexpected: 'Something went wrong on our side. Please try again.',
  invalidInput:
    'Something you entered was not accepted. Check it and try again.',
  signedOut: 'Please sign in again.',
  notAllowed: 'Your account cannot do this.',
  notFound: 'That no longer exists.',
  suspended: 'Your account is suspended. Ask support from your profile.',
  tooOften: 'That was too many tries. Wait {{minutes}} min and try again.',
  serviceDown:
    'A service we rely on is not answering. Try again; nothing will happen twice.',
  settingMissing:
    'Kerbkey is not fully set up: its operator has not set {{name}}.',
  photoUnreadable: 'That file is not a photo we can read. Use a JPEG or PNG.',
  photoTooLarge:
    'That photo is too large. The limit is 12 MB and 50 megapixels.',
  photoNotYours: 'One of the photos did not arrive. Please add it again.',
  photoGone:
    'The phone cleared this photo away before it was sent. Please add it again.',
  licenceMissing: 'Add your driving licence before you book.',
  licenceRejected:
    'Your licence was not accepted. Send it again from your profile.',
  licenceExpires: 'Your licence expires before this trip ends.',
  licenceUnverified:
    'Your licence is still being checked. The car opens once it is verified.',
  ownCar: 'This is your own car.',
  carUnavailable: 'This car is not taking bookings.',
  unpaidClaim:
    'Your card declined a charge from an earlier trip. Settle it before you book again.',
  tooShort: 'The shortest trip is {{hours}} h.',
  tooLong: 'A trip can last 30 days at most.',
  tooSoon: 'A trip must start at least 1 h from now.',
  tooFarAhead: 'You can book up to a year ahead.',
  noDelivery: 'This car is not delivered.',
  deliveryTooSoon:
    'Delivery needs 24 h notice. Start later, or collect the car.',
  deliveryTooFar: 'That address is outside the {{distance}} delivery radius.',
  justBooked:
    'Someone just booked these times. You pay nothing: any hold on your card is released in full.',
  carBusy: 'The car is not free for these times.',
  tooManyRequests:
    'You already have {{most}} open requests. Wait for an answer, or withdraw one.',
  priceChanged:
    'The price has changed to {{amount}}. You have not been charged.',
  refundChanged: 'The refund is now {{amount}}. Nothing was cancelled.',
  cardMissing: 'Add a card to pay with.',
  cardDeclined: 'Your card was declined. Try another card.',
  cardDeclined_insufficientFunds:
    'Your card was declined for lack of funds. Try another card.',
  cardDeclined_expiredCard: 'That card has expired. Try another card.',
  tooManyCards: 'You can save {{most}} cards. Remove one first.',
  paymentExpired:
    'That payment took too long, and its hold is released. Please pay again.',
  paymentPending: 'Your payment is still going through. Try again in a minute.',
  tripChanged: 'This trip has changed since you opened it.',
  requestLapsed: 'The time to answer this request has run out.',
  alreadyStarted:
    'The trip’s start has passed, so it cannot be cancelled. Ask support if something went wrong.',
  checkInNotOpen: 'Check-in opens 30 minutes before the start.',
  checkInClosed: 'The trip has ended, so check-in is closed.',
  carStillOut: 'The car is not back from the trip before yours.',
  carRefused:
    'The car refused. Close its doors, switch it off and try again, or contact the host.',
  carTimedOut: "Car didn't respond, try again or contact host",
  lockFirst: 'Lock the car before you check out.',
  notLater: 'Choose a later return time.',
  tooLate: 'The time for this has passed.',
  refundTooLarge: 'That is more than the renter has paid.',
};
