import { buildEvent, buildHappyHour, buildOffer } from '@/test/support/builders';

import { createDuplicate } from './duplicate';

const duplicatePromotionAt = (promotion, isoText) =>
  createDuplicate(promotion, 'copy', new Date(isoText), 'Europe/London');
const buildRange = (start, end) => ({ startsAt: Date.parse(start), endsAt: Date.parse(end) });

test('a duplicate is a draft that has not been pushed', () => {
  expect(duplicatePromotionAt(buildOffer({ pushedAt: 1 }), '2027-01-01')).toMatchObject({
    id: 'copy',
    status: 'draft',
    pushedAt: null,
  });
});

test('a past event moves to the next same weekday and keeps its local times across DST', () => {
  const event = buildEvent(buildRange('2027-03-05T19:00Z', '2027-03-05T22:00Z'));

  expect(duplicatePromotionAt(event, '2027-03-30')).toMatchObject(
    buildRange('2027-04-02T18:00Z', '2027-04-02T21:00Z'),
  );
});

test('a running offer moves past its own end', () => {
  const offer = buildOffer(buildRange('2027-01-04T12:00Z', '2027-01-14T12:00Z'));

  expect(duplicatePromotionAt(offer, '2027-01-05')).toMatchObject(
    buildRange('2027-01-18T12:00Z', '2027-01-28T12:00Z'),
  );
});

test('an ended happy hour gets new validity dates and a new end', () => {
  const happyHour = buildHappyHour({ validFrom: '2027-01-04', validUntil: '2027-01-08' });

  expect(duplicatePromotionAt(happyHour, '2027-01-20')).toMatchObject({
    validFrom: '2027-01-25',
    validUntil: '2027-01-29',
    endsAt: Date.parse('2027-01-29T17:00Z'),
  });
});
