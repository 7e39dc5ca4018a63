import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'conflicts',
    account: 'newWorkspace',
    async run({
      api,
      open,
      press,
      fill,
      scanCode,
      setOffline,
      runOnDevice,
      capture,
    }) {
      const lens = await api.send('POST', '/items', {
        name: 'Sigma 50 f/1.4',
        assetTag: 'L-1',
      });
      await api.send('POST', '/items', {name: 'Sony FX6', assetTag: 'C-1'});
      const crew = await api.send('POST', '/outside-crew', {
        name: 'Jon Keller',
      });
      await open('/sync');
      await capture('synced');

      await setOffline(true);
      await api.send('POST', '/checkouts', {
        itemIds: [lens.id],
        assigneeId: crew.id,
        assigneeType: 'crew',
      });
      await api.send('POST', '/items', {
        name: 'Sachtler Flowtech',
        assetTag: 'R-1',
      });
      await open('/scan');
      await scanCode('L-1');
      await scanCode('C-1');
      await press(/^Review/);
      await press('Check out 2 items');
      await open('/scan');
      await scanCode('R-1');
      await press('Create item with this tag');
      await fill('Name', 'Tripod');
      await press('Save');
      await press(/^Review/);
      await press('Check out 1 item');
      await open('/sync');
      await capture('offline');

      await setOffline(false);
      await open('/sync');
      await capture('needs attention');
      await runOnDevice(device => {
        device.storage.isFull = true;
      });
      await press(/^Dismiss/);
      await capture('storage full');
    },
  },
  {
    name: 'unreadable',
    prepareDevice: device => {
      device.storage.isUnreadable = true;
    },
    account: 'signedOut',
    async run({open, capture}) {
      await open('/');
      await capture('unreadable storage');
    },
  },
];
