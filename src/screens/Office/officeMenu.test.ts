import {createWorkspace, launchApp, press, screen} from '../../../test/harness';

test("a member's menu has no office section", async () => {
  await launchApp(await (await createWorkspace()).inviteMember());

  await press('Open menu');

  await screen.findByRole('menuitem', {
    name: 'Crew',
    includeHiddenElements: true,
  });
  expect(
    screen.queryByText(/^(Customers|Quotes and rentals|Sales|Parcels)$/, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});
