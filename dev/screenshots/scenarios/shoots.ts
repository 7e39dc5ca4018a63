import type {Scenario} from '../scenario';

const LONG_NAME =
  'Behind the scenes of the international harbour redevelopment documentary, part II';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({open, press, fill, scroll, setOffline, capture}) {
      await open('/shoots');
      await capture('upcoming');
      await press('Past');
      await capture('past');
      await press('Calendar');
      await capture('calendar');
      await setOffline(true);
      await press('New shoot');
      await press('Save');
      await capture('editor with an error');
      await fill('Name', LONG_NAME);
      await press(/^Dates/);
      await press('Next month');
      await press(/\b10\b/);
      await press(/\b16\b/);
      await capture('dates');
      await press('Close');
      await press(/^Crew/);
      await press(/Aiko Sato/);
      await capture('crew picker');
      await press('Done');
      await press('Kits');
      await press('Sound kit');
      await capture('kit clash');
      await press('Done');
      await fill('Daily travel rate', '62,5');
      await scroll(700);
      await capture('editor');
      await press('Save');
      await capture('pending shoot');
      await press('Back');
      await press('Upcoming');
      await capture('list, offline');
    },
  },
  {
    name: 'detail',
    async run({api, open, press, scroll, capture}) {
      const shoot = await api.findRecord('shoots', {
        name: 'Harbour documentary',
      });
      await open(`/shoots/${shoot.id}`);
      await capture('detail');
      await press(/^Crew/);
      await capture('crew');
      await press('Close');
      await press('Return all');
      await capture('return extra gear');
      await press('Cancel');
      await press(/^Extra gear/);
      await capture('extra gear');
      await press('Back');
      await scroll(700);
      await capture('detail, scrolled');
    },
  },
  {
    name: 'rejected',
    async run({api, open, press, fill, setFaults, capture}) {
      const shoot = await api.findRecord('shoots', {name: 'Studio promo'});
      await open(`/edit-shoot/${shoot.id}`);
      await setFaults({refusalStatus: 422});
      await fill('Location', 'Studio 4');
      await press('Save');
      await press('Sync: 1 to review');
      await capture('rejected edit');
      await press('Edit');
      await capture('rejected edit, reopened');
    },
  },
  {
    name: 'new-workspace',
    account: 'newWorkspace',
    async run({api, open, press, fill, scroll, capture}) {
      await open('/shoots');
      await capture('no shoots');
      await press('New shoot');
      await fill('Name', 'Spring campaign');
      await press('Kits');
      await capture('no kits to assign');
      await press('Done');
      await press('Save');
      await capture('first shoot');
      await scroll(700);
      await capture('first shoot, scrolled');

      const shoot = await api.findRecord('shoots');
      await press('Edit shoot');
      await fill('Location', 'Pier 12');
      await api.send('PUT', `/shoots/${shoot.id}`, {location: 'Studio 1'});
      await capture('changed elsewhere');
      await press('Save');
      await capture('overwrite prompt');
      await press('Save my version');
      await api.send('DELETE', `/shoots/${shoot.id}`);
      await capture('deleted elsewhere');
    },
  },
];
