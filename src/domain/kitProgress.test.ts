import * as fc from 'fast-check';
import {getIds, ProductionBuilder} from '../../test/factories/productions';
import {
  getExtraGear,
  getKitProgress,
  getNextKitAction,
  listKitProgress,
} from './kitProgress';

function buildProduction() {
  const builder = new ProductionBuilder();
  const camera = builder.addItem();
  const lens = builder.addItem();
  const kit = builder.addKit([camera, lens]);
  const shoot = builder.addShoot([kit]);
  return {
    builder,
    camera,
    lens,
    kit,
    shoot,
    pickup: {shootId: shoot.id, kitId: kit.id},
  };
}

describe('kit progress', () => {
  test('an item that is out for another shoot stays behind', () => {
    const {builder, camera, lens, kit, shoot} = buildProduction();
    builder.checkOut([camera], {
      shootId: builder.addShoot([kit]).id,
      kitId: kit.id,
    });

    expect(getKitProgress(builder.build(), shoot.id, kit)).toMatchObject({
      state: 'ready',
      availableItems: [lens],
      unavailableItems: [camera],
    });
  });

  test('a partial pickup makes the kit picked up', () => {
    const {builder, camera, kit, shoot, pickup} = buildProduction();
    builder.checkOut([camera], {...pickup, assigneeId: 'mara'});

    expect(getKitProgress(builder.build(), shoot.id, kit)).toMatchObject({
      state: 'picked_up',
      outItems: [camera],
      itemCount: 2,
      holderIds: ['mara'],
    });
  });

  test('an item that left the kit after the pickup still has to come back', () => {
    const {builder, camera, lens, kit, shoot, pickup} = buildProduction();
    builder.checkOut([camera, lens], pickup);

    const progress = getKitProgress(builder.build(), shoot.id, {
      ...kit,
      itemIds: [camera.id],
    });

    expect(progress.outItems).toEqual([camera, lens]);
  });

  test('an item of the kit that went out through the cart counts as out', () => {
    const {builder, camera, kit, shoot} = buildProduction();
    builder.checkOut([camera], {shootId: shoot.id});

    expect(getKitProgress(builder.build(), shoot.id, kit).outItems).toEqual([
      camera,
    ]);
  });

  test('a kit that was unassigned is listed while it is out', () => {
    const {builder, camera, kit, shoot, pickup} = buildProduction();
    builder.checkOut([camera], pickup);

    expect(
      listKitProgress(builder.build(), {...shoot, kitIds: []}),
    ).toMatchObject([{kit}]);
  });
});

describe('next kit action', () => {
  test.each([
    ['2027-03-02', false, 'pickUp'],
    ['2027-03-02', true, undefined],
    ['2027-03-03', true, 'return'],
    ['2027-03-04', false, undefined],
  ])('on %s, with the kit out %s, it is %s', (today, isOut, expectedAction) => {
    const {builder, camera, lens, shoot, pickup} = buildProduction();
    if (isOut) {
      builder.checkOut([camera, lens], pickup);
    }

    const nextAction = getNextKitAction(
      listKitProgress(builder.build(), shoot),
      shoot,
      today,
    );

    expect(nextAction?.action).toBe(expectedAction);
  });
});

describe('extra gear', () => {
  test('it is what went out for the shoot outside its kits', () => {
    const {builder, camera, lens, shoot, pickup} = buildProduction();
    const extraItem = builder.addItem();
    builder.checkOut([camera], pickup);
    builder.checkOut([lens, extraItem], {shootId: shoot.id});
    builder.checkOut([builder.addItem()]);

    expect(getExtraGear(builder.build(), shoot)).toEqual([extraItem]);
  });

  test('it is sorted by name across checkouts', () => {
    const {builder, shoot} = buildProduction();
    const tripod = builder.addItem({name: 'Tripod'});
    const boom = builder.addItem({name: 'Boom'});
    builder.checkOut([tripod], {shootId: shoot.id});
    builder.checkOut([boom], {shootId: shoot.id});

    expect(getExtraGear(builder.build(), shoot)).toEqual([boom, tripod]);
  });

  test('it leaves out an item that is flagged as missing', () => {
    const {builder, shoot} = buildProduction();
    const missingItem = builder.addItem();
    builder.checkOut([missingItem], {
      shootId: shoot.id,
      missingItemIds: [missingItem.id],
    });

    expect(getExtraGear(builder.build(), shoot)).toEqual([]);
  });

  test('each item that is out for a shoot is returned with either its kit or the extra gear', async () => {
    const itemPlan = fc.record({isInKit: fc.boolean(), isPickup: fc.boolean()});
    await fc.assert(
      fc.property(
        fc.array(itemPlan, {maxLength: 8}),
        fc.boolean(),
        (plans, isAssigned) => {
          const builder = new ProductionBuilder();
          const items = plans.map(() => builder.addItem());
          const kit = builder.addKit(
            items.filter((_, index) => plans[index]!.isInKit),
          );
          const shoot = builder.addShoot(isAssigned ? [kit] : []);
          items.forEach((item, index) =>
            builder.checkOut([item], {
              shootId: shoot.id,
              kitId: plans[index]!.isPickup ? kit.id : null,
            }),
          );
          const data = builder.build();

          const kitItems = listKitProgress(data, shoot).flatMap(
            progress => progress.outItems,
          );

          expect(
            getIds([...kitItems, ...getExtraGear(data, shoot)]).sort(),
          ).toEqual(getIds(items).sort());
        },
      ),
      {seed: 1, numRuns: 50},
    );
  });
});
