import {getIds, ProductionBuilder} from '../../test/factories/productions';
import vectors from '../../test/vectors/shoot-kit-ids.json';
import {deriveShootKitId, expandCases} from './kits';

test.each(vectors)(
  'the ShootKit id of shoot $shootId matches the shared vector',
  ({shootId, kitId, id}) => {
    expect(deriveShootKitId(shootId, kitId)).toBe(id);
  },
);

test('a case expands to its contents at any depth, each once', () => {
  const builder = new ProductionBuilder();
  const flightCase = builder.addItem({isCase: true});
  const pouch = builder.addItem({isCase: true, parentCaseId: flightCase.id});
  const card = builder.addItem({parentCaseId: pouch.id});

  const items = expandCases(builder.build().items, getIds([flightCase, card]));

  expect(items).toEqual([flightCase, pouch, card]);
});
