import {Collection} from './Collection';
import {buildMailUrl, buildPhoneUrl, searchPeople} from './crew';
import type {Member, OutsideCrew} from './records';

const ROLE_LABELS = {
  admin: 'Admin',
  member: 'Mitglied',
  outside: 'Externe Crew',
};
const PEOPLE = {
  members: Collection.from([
    {
      id: '1',
      name: 'Mara Okafor',
      role: 'admin',
      jobTitle: null,
      isActive: true,
    },
    {
      id: '2',
      name: 'Jon Keller',
      role: 'member',
      jobTitle: 'Gaffer',
      isActive: true,
    },
    {
      id: '3',
      name: 'Rita Removed',
      role: 'member',
      jobTitle: 'Gaffer',
      isActive: false,
    },
  ] as Member[]),
  outsideCrew: Collection.from([
    {id: '4', name: 'Émile Roux', jobTitle: 'Gaffer', company: 'Bright Lamps'},
  ] as OutsideCrew[]),
};

test.each([
  ['', ['Émile Roux', 'Jon Keller', 'Mara Okafor']],
  ['emile', ['Émile Roux']],
  ['gaffer', ['Émile Roux', 'Jon Keller']],
  ['admin', ['Mara Okafor']],
  ['mitglied gaffer', ['Jon Keller']],
  ['bright', ['Émile Roux']],
  ['rita', []],
])('searching for "%s" finds %j', (query, expectedNames) => {
  expect(
    searchPeople(PEOPLE, query, ROLE_LABELS).map(({name}) => name),
  ).toEqual(expectedNames);
});

test.each([
  ['+49 (0)30 23125-101', 'tel:+493023125101'],
  ['(020) 7946 0000', 'tel:02079460000'],
  ['*21*555#', 'tel:21555'],
])('the phone number %s is dialled as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an e-mail address cannot add headers to its link', () => {
  expect(buildMailUrl('a?bcc=b@crew.example')).toBe(
    'mailto:a%3Fbcc%3Db@crew.example',
  );
});
