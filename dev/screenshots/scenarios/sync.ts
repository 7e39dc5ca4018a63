import {addPhoto} from '../gearSteps';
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
    name: 'photo of a deleted item',
    account: 'newWorkspace',
    async run(context) {
      const {api, open, press, capture, setOffline} = context;
      const item = await api.send('POST', '/items', {
        name: 'Laowa 24 f/14 Probe',
        assetTag: 'L-0001',
      });
      await open(`/edit-item/${item.id}`);
      await addPhoto(context);
      await setOffline(true);
      await press('Save');
      await api.send('DELETE', `/items/${item.id}`);
      await setOffline(false);
      await press('Sync: 1 to review');
      await capture('failed photo');
    },
  },
  {
    name: 'server failure',
    account: 'newWorkspace',
    async run({open, press, fill, setFaults, capture}) {
      await open('/edit-item');
      await setFaults({refusalStatus: 503});
      await fill('Name', 'Sony FX6');
      await fill('Asset tag', 'C-1');
      await press('Save');
      await open('/sync');
      await capture('server failure');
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
