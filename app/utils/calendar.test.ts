import {listMonthWeeks, setRangeEnd} from '@veduta/app/utils/calendar';

test.each([
  {date: '2027-04-14', weekStartsOn: 1, expected: ['2027-03-29', '2027-05-02', 5]},
  {date: '2027-04-14', weekStartsOn: 0, expected: ['2027-03-28', '2027-05-01', 5]},
  {date: '2027-02-01', weekStartsOn: 1, expected: ['2027-02-01', '2027-02-28', 4]},
  {date: '2027-05-31', weekStartsOn: 1, expected: ['2027-04-26', '2027-06-06', 6]},
])('listMonthWeeks covers the month of $date with weeks starting on day $weekStartsOn', ({date, weekStartsOn, expected}) => {
  const weeks = listMonthWeeks(date, weekStartsOn);
  expect([weeks[0][0], weeks.at(-1)[6], weeks.length]).toEqual(expected);
});

test.each([
  {end: 'from', date: '2027-04-01', expected: {from: '2027-04-01', to: '2027-04-10'}},
  {end: 'from', date: '2027-04-12', expected: {from: '2027-04-12', to: '2027-04-12'}},
  {end: 'to', date: '2027-04-02', expected: {from: '2027-04-02', to: '2027-04-02'}},
])('setRangeEnd keeps the range ordered when $end moves to $date', ({end, date, expected}) => {
  expect(setRangeEnd({from: '2027-04-05', to: '2027-04-10'}, end, date)).toEqual(expected);
});
