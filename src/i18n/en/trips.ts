import { nextSteps } from './nextSteps';
import { tripEvents } from './tripEvents';

export const trips = {
 refusals: {}, problems: {}, events: tripEvents, next: nextSteps,
 "actors": {
  "renter": "Renter",
  "host": "Host",
  "support": "Support",
  "system": "Kerbkey"
 },
 "readings": "{{odometer}} on the odometer, {{level}}% full",
 "freeExit": "This trip could not start as booked. Until {{time}} you can cancel and get all {{amount}} back.",
 "obstacles": {
  "licenceMissing": "We have no licence for you.",
  "licenceRejected": "It was not accepted.",
  "licenceExpires": "It expires before this trip ends."
 },
 "stopped": {
  "declined": "The host declined",
  "lapsed": "The request was not answered in time",
  "withdrawn": "The request was withdrawn",
  "byRenter": "Cancelled by the renter",
  "byHost": "Cancelled by the host",
  "byYou": "You cancelled this trip",
  "bySupport": "Cancelled by support",
  "noShow": "Nobody checked in",
  "paymentFailed": "Cancelled: the payment failed",
  "licenceUnreviewed": "Cancelled: the licence was not checked in time",
  "carNotBack": "Cancelled: the car was not back",
  "carWontOpen": "Cancelled: the car would not open"
 },
 "go": {
  "CheckIn": "Check-in",
  "ActiveTrip": "Open active trip",
  "Evidence": "Review the check-out",
  "Thread": "Write to the renter",
  "Licence": "Update licence"
 },
 "list": {
  "title": {
   "renter": "Trips",
   "host": "Hosted trips"
  },
  "upcoming": {
   "name": "Upcoming",
   "none": "No upcoming trips",
   "renter": "Book a car by the hour or the day, and it will wait for you here.",
   "host": "Requests and bookings for your cars will show here."
  },
  "active": {
   "name": "Active",
   "none": "No trip is under way",
   "renter": "Once you check in, your key and your countdown are here.",
   "host": "A car shows here from check-in until it is back."
  },
  "past": {
   "name": "Past",
   "none": "No past trips",
   "renter": "Finished and cancelled trips stay here, with their receipts.",
   "host": "Finished and cancelled trips stay here, with what they earned."
  },
  "wayOn": {
   "renter": "Find a car",
   "host": "Go to your cars"
  },
  "elsewhere": {
   "renter_one": "You have {{shown}} trip as a renter",
   "renter_other": "You have {{shown}} trips as a renter",
   "host_one": "You have {{shown}} trip as a host",
   "host_other": "You have {{shown}} trips as a host"
  },
  "switchTo": {
   "renter": "Switch to renting",
   "host": "Switch to hosting"
  }
 },
 "progress": {
  "booked": "Booked",
  "confirmed": "Confirmed",
  "started": "On trip",
  "returned": "Returned"
 },
 "detail": {
  "title": "Trip",
  "times": "Times",
  "replacements": "Free cars nearby",
  "claimUntil": "{{stage}} · due {{time}}",
  "claims": "Claims",
  "person": {
   "renter": "Your renter",
   "host": "Your host"
  },
  "message": {
   "renter": "Message renter",
   "host": "Message host"
  },
  "reasonGiven": "The reason given",
  "withSupport": "Support is looking into this trip.",
  "evidenceHint": "Check-in and check-out, side by side",
  "recordHint": "Every step and payment, with its time",
  "support": "Ask support",
  "supportHint": "Get help with this trip"
 },
 "place": {
  "pickup": "Pickup and return",
  "delivery": "Delivery and return",
  "map": "Map of where the car is",
  "roughMap": "Map of the car’s area",
  "rough": "Approximate area",
  "unconfirmed": "The car’s exact place and its plate show once the host accepts.",
  "unverified": "The car’s exact place and its plate show once your licence is verified.",
  "stopped": "The car’s exact place and its plate are not shown once a trip is called off.",
  "plate": "Plate {{plate}}",
  "directions": "Directions",
  "noMapsApp": "No maps app could be opened."
 },
 "money": {
  "price": "Price",
  "refund": "Refund",
  "finalCost": "You pay in the end",
  "back": "Back to you",
  "owed": {
   "title": "On its way",
   "text": "It is going back to your card ending {{card}}. We will tell you once it is sent."
  },
  "sent": {
   "title": "Refund sent",
   "text": "It went to your card ending {{card}}. Your bank may take a few days to show it."
  },
  "released": {
   "title": "Hold released",
   "text": "Your card ending {{card}} was never charged. Your bank may take a few days to drop the hold."
  },
  "earnings": "Earnings",
  "hostFee": "Host fee ({{percent}}%)",
  "returned": "Returned to the renter",
  "claimsPaid": "Claims paid",
  "youEarn": "You earn",
  "payoutRule": "Paid out 3 days after the trip, unless a claim is open."
 },
 "exit": {
  "section": "Cancelling",
  "terms": {
   "request": "Withdraw while the host decides, and all {{amount}} is released.",
   "full": "Cancel before {{time}} and get all {{amount}} back. From then until the start, you get half.",
   "half": "Cancel before {{time}} and get half back: {{amount}}. If the car is not back or fails twice to unlock, you can leave with a full refund.",
   "none": "The start has passed, so this trip cannot be cancelled. With no check-in by {{time}} it closes with no refund. Ask support if something went wrong."
  },
  "withdraw": {
   "button": "Withdraw request",
   "title": "Withdraw this request?",
   "text": "You pay nothing. The hold on your card is released.",
   "confirm": "Withdraw and release {{amount}}"
  },
  "cancel": {
   "button": "Cancel trip",
   "title": "Cancel this trip?",
   "text": "The start is more than 24 h away, so you get everything back.",
   "confirm": "Cancel and get {{amount}} back"
  },
  "leaveFree": {
   "button": "Cancel for free",
   "title": "Cancel for free?",
   "text": "The trip could not start, through no fault of yours, so you get everything back.",
   "confirm": "Cancel and get {{amount}} back"
  },
  "halfText": "The start is 24 h away or less, so you get half back.",
  "total": "Trip total",
  "kept": "Not refunded",
  "keep": "Keep the trip"
 },
 "hostCancel": {
  "refund": "The renter gets all {{refund}} back.",
  "earnings": "You lose the {{earnings}} you would earn.",
  "dates": "These times stay blocked for the car.",
  "profile": "The cancellation counts on your profile.",
  "reason": "Reason",
  "reasonHint": "The renter will read this.",
  "confirm": "Cancel and refund {{refund}}"
 },
 "extend": {
  "button": "Extend",
  "title": "Extend your trip",
  "newEnd": "New return",
  "latest": "You can keep the car until {{time}}.",
  "hours": "Hours",
  "days": "Days",
  "extra": "Extra time",
  "sameRates": "At the rates you booked",
  "toPay": "To pay now",
  "pay": "Pay {{amount}} and extend",
  "free": "Extend at no cost",
  "lateStays": "The late charge of {{amount}} stays, and is taken at check-out. Extending stops it rising.",
  "noRoom": "This trip cannot be extended",
  "noRoomHint": "The car is taken afterwards, or the trip has reached 30 days. Its return stays {{time}}.",
  "done": "Trip extended"
 },
 "record": {
  "title": "Record and receipt",
  "events": "Trip record",
  "alike": "The renter, the host and support all read this same record. Times are the car’s local time."
 },
 "receipt": {
  "title": "Receipt",
  "heading": "Kerbkey receipt",
  "issuedTo": "Issued to {{name}}",
  "reference": "Reference {{id}}",
  "none": "Nothing has been charged for this trip.",
  "lines": {
   "trip": "Trip",
   "extension": "Extension",
   "late": "Late charge",
   "damage": "Damage claim",
   "fuel": "Fuel claim",
   "refund": "Refund"
  },
  "total": {
   "renter": "Total paid",
   "host": "Total earned"
  },
  "share": "Share receipt",
  "notShared": "The receipt could not be shared."
 },
 "request": {
  "timeLeft": "{{left}} left to answer",
  "lapsed": "The time to answer has run out",
  "accept": "Accept",
  "decline": "Decline",
  "accepted": "Request accepted",
  "declined": "Request declined",
  "declineTitle": "Decline this request?",
  "declineText": "The renter pays nothing, and these times are free to book again.",
  "note": "Note to the renter (optional)",
  "declineConfirm": "Decline request",
  "keep": "Not now"
 }
};
