import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  typeInto,
} from '../harness';

test.each(['online', 'offline'])(
  'check 3: a second item with a used tag is refused %s',
  async connection => {
    const admin = await createWorkspace();
    await admin.createItem({assetTag: 'A-001'});
    const phone = await launchApp(admin);
    phone.link.setOffline(connection === 'offline');

    await openPath('edit-item');
    await typeInto('Name', 'Tripod');
    await typeInto('Asset tag', 'A-001');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /asset tag already used/i,
    );
    expect((await admin.get('/items')).results).toHaveLength(1);
  },
);
