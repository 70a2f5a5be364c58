import {
  buildEvent,
  buildRecurrence,
  buildRestaurant,
  buildSpecialHours,
  DISPLAY_SETTINGS,
} from '@/test/support/builders';
import { buildScheduledPush } from '@/test/support/push-builders';

import { describeClosureConflicts } from './closure-conflicts';

const quiz = buildEvent({
  title: 'Quiz',
  startsAt: Date.parse('2027-01-14T19:00Z'),
  endsAt: Date.parse('2027-01-14T22:00Z'),
  recurrence: buildRecurrence(),
});
const closureContext = {
  calendar: buildRestaurant(),
  promotions: [quiz],
  scheduledPushes: [buildScheduledPush({ sendAt: Date.parse('2027-01-15T09:00Z') })],
  displaySettings: DISPLAY_SETTINGS,
  now: new Date('2027-01-08T12:00Z'),
};

test.each([
  [['2027-01-13'], []],
  [
    ['2027-01-14', '2027-01-15'],
    ['Event “Quiz”, Thu 14 Jan at 19:00', 'Push “Reminder”, Fri 15 Jan at 09:00'],
  ],
  [['2027-01-14', '2027-01-14', '11:00-20:00'], ['Event “Quiz”, Thu 14 Jan at 19:00']],
  [['2027-01-14', '2027-01-14', '17:00-22:00'], []],
  [['2027-02-04'], ['Event “Quiz”, Thu 4 Feb at 19:00']],
])('the special hours %j conflict with %j', (entryArguments, expected) => {
  expect(describeClosureConflicts(buildSpecialHours(...entryArguments), closureContext)).toEqual(
    expected,
  );
});
