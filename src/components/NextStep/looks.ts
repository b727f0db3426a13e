import type { NextStepKind } from '@domain/booking/nextStep';
import type { Tone } from '@/theme/palettes';
import type { IconName } from '../Icon/Icon';

type Look = {
  icon: IconName;
  tone: Tone;
  /** The screen on which the step is taken, if it is this user's to take. */
  screen?: 'CheckIn' | 'ActiveTrip' | 'Evidence' | 'Thread' | 'Licence';
};

const waiting: Look = { icon: 'hourglass-outline', tone: 'waiting' };
const driving: Look = { icon: 'car-sport-outline', tone: 'underWay' };
const late: Look = { icon: 'alarm-outline', tone: 'stopped' };
const shutOut: Look = { icon: 'lock-closed-outline', tone: 'waiting' };
const settled: Look = { icon: 'checkmark-done-outline', tone: 'brand' };
const stopped: Look = { icon: 'close-circle-outline', tone: 'done' };

export const looks: Record<NextStepKind, Look> = {
  awaitAnswer: waiting,
  mendLicence: { icon: 'id-card-outline', tone: 'stopped', screen: 'Licence' },
  awaitLicence: { icon: 'id-card-outline', tone: 'waiting' },
  awaitPayment: { icon: 'card-outline', tone: 'waiting' },
  awaitCar: waiting,
  awaitCheckIn: { icon: 'time-outline', tone: 'brand' },
  checkIn: { icon: 'key-outline', tone: 'good', screen: 'CheckIn' },
  retryCheckIn: { ...shutOut, screen: 'CheckIn' },
  drive: { ...driving, screen: 'ActiveTrip' },
  returnNow: { ...late, screen: 'ActiveTrip' },
  returnUncharged: { ...late, screen: 'ActiveTrip' },
  lockedOut: { ...shutOut, screen: 'ActiveTrip' },
  awaitHostReview: { icon: 'images-outline', tone: 'brand' },
  paid: settled,
  refundOwed: waiting,
  refunded: stopped,
  notCharged: stopped,
  notRefunded: stopped,
  answer: waiting,
  prepareCar: { icon: 'sparkles-outline', tone: 'brand' },
  deliverCar: { icon: 'navigate-outline', tone: 'brand' },
  chaseCar: { ...waiting, screen: 'Thread' },
  awaitRenter: { icon: 'key-outline', tone: 'good' },
  helpRenterIn: { ...shutOut, screen: 'Thread' },
  awaitReturn: driving,
  renterLate: { ...late, screen: 'Thread' },
  lateWaived: { ...late, screen: 'Thread' },
  reviewReturn: { icon: 'images-outline', tone: 'waiting', screen: 'Evidence' },
  earned: settled,
  earnedAnyway: stopped,
  notEarned: stopped,
  checkInMissed: late,
  claimOpen: { icon: 'document-text-outline', tone: 'waiting' },
};
