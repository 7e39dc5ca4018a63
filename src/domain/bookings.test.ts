import {getIds, ProductionBuilder} from '../../test/factories/productions';
import {buildShootQuery, findBookings} from './bookings';

function buildBookedCamera() {
  const builder = new ProductionBuilder();
  const camera = builder.addItem();
  const kit = builder.addKit([camera]);
  const shoot = builder.addShoot([kit], {
    name: 'Studio promo',
    start: '2027-03-10',
    end: '2027-03-12',
  });
  return {builder, camera, kit, shoot};
}

test.each([
  ['2027-03-01', '2027-03-09', 0],
  ['2027-03-01', '2027-03-10', 1],
  ['2027-03-11', '2027-03-11', 1],
  ['2027-03-12', '2027-03-20', 1],
  ['2027-03-13', '2027-03-20', 0],
  ['2027-03-01', null, 1],
])(
  '%s to %s overlaps %i bookings of 10 to 12 March',
  (start, end, expectedCount) => {
    const {builder, camera} = buildBookedCamera();

    expect(
      findBookings(builder.build(), {itemIds: [camera.id], start, end}),
    ).toHaveLength(expectedCount);
  },
);

test('shoots and rentals come in order of their start', () => {
  const {builder, camera} = buildBookedCamera();
  builder.addRental([camera], '2027-03-05', '2027-03-06');

  const bookings = findBookings(builder.build(), {
    itemIds: [camera.id],
    start: '2027-03-01',
  });

  expect(bookings.map(booking => booking.shootName)).toEqual([
    null,
    'Studio promo',
  ]);
});

test('a shoot does not clash with itself', () => {
  const {builder, camera, shoot} = buildBookedCamera();

  expect(
    findBookings(builder.build(), {
      ...shoot,
      itemIds: [camera.id],
      excludedId: shoot.id,
    }),
  ).toEqual([]);
});

test('a booked case books what is inside it', () => {
  const builder = new ProductionBuilder();
  const flightCase = builder.addItem({isCase: true});
  const pouch = builder.addItem({isCase: true, parentCaseId: flightCase.id});
  const card = builder.addItem({parentCaseId: pouch.id});
  builder.addRental([flightCase], '2027-03-05', '2027-03-06');

  expect(
    findBookings(builder.build(), {itemIds: [card.id], start: '2027-03-01'}),
  ).toMatchObject([{items: [card]}]);
});

test('a shoot that books an item through two kits names it once', () => {
  const builder = new ProductionBuilder();
  const items = [builder.addItem(), builder.addItem()];
  builder.addShoot([builder.addKit(items), builder.addKit(items.slice(1))]);

  expect(
    findBookings(builder.build(), {
      itemIds: getIds(items),
      start: '2027-03-01',
    }),
  ).toMatchObject([{items}]);
});

test('a kit that was returned no longer books its items for that shoot', () => {
  const builder = new ProductionBuilder();
  const camera = builder.addItem();
  const shoot = builder.addShoot([builder.addKit([camera])], {}, 'returned');

  expect(
    findBookings(builder.build(), {itemIds: [camera.id], start: shoot.start}),
  ).toEqual([]);
});

test.each([
  ['2027-03-01', 1],
  ['2027-03-13', 0],
])(
  'seen on %s, a shoot that shares a kit from 12 March has %i clashes',
  (today, expectedCount) => {
    const {builder, kit} = buildBookedCamera();
    const shoot = builder.addShoot([kit], {
      start: '2027-03-12',
      end: '2027-03-14',
    });
    const data = builder.build();

    expect(
      findBookings(data, buildShootQuery(data, shoot, today)!),
    ).toHaveLength(expectedCount);
  },
);
