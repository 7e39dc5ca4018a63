import {ProductionBuilder} from '../../test/factories/productions';
import {listHeldItems} from './heldItems';

test('held items come the earliest due first, and those without a due date last', () => {
  const builder = new ProductionBuilder();
  const [undated, later, earlier] = [
    builder.addItem(),
    builder.addItem(),
    builder.addItem(),
  ];
  builder.checkOut([undated], {assigneeId: 'mara'});
  builder.checkOut([later], {
    assigneeId: 'mara',
    dueAt: '2027-03-02T18:00:00Z',
  });
  builder.checkOut([earlier], {
    assigneeId: 'mara',
    dueAt: '2027-03-01T18:00:00Z',
  });

  expect(listHeldItems(builder.build(), 'mara')).toEqual([
    earlier,
    later,
    undated,
  ]);
});

test('a held case stands for its contents', () => {
  const builder = new ProductionBuilder();
  const flightCase = builder.addItem({isCase: true});
  builder.checkOut(
    [flightCase, builder.addItem({parentCaseId: flightCase.id})],
    {assigneeId: 'mara'},
  );

  expect(listHeldItems(builder.build(), 'mara')).toEqual([flightCase]);
});
