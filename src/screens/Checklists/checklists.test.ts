import {
  createWorkspace,
  launchApp,
  openPath,
  press,
  screen,
  type TestMember,
  typeInto,
  waitForServer,
} from '../../../test/harness';

let mara: TestMember;
let jon: TestMember;

beforeEach(async () => {
  mara = await createWorkspace();
  jon = await mara.inviteMember('Jon Keller');
});

function createTemplate() {
  return mara.post('/checklist-templates', {
    name: 'Camera prep',
    steps: ['Clean', 'Format', 'Charge'],
  });
}

function createShoot() {
  return mara.post('/shoots', {
    name: 'Harbour documentary',
    start: '2099-03-01',
    end: '2099-03-03',
  });
}

async function openOffline(path: string) {
  const phone = await launchApp(mara);
  phone.goOffline();
  await openPath(path);
  return phone;
}

function waitForTemplate(template: object) {
  return waitForServer(() => mara.get('/checklist-templates'), {
    results: [template],
  });
}

function waitForRun(run: object) {
  return waitForServer(() => mara.get('/checklist-runs'), {results: [run]});
}

describe('a template', () => {
  test('gets one step for each pasted line, without the blank ones', async () => {
    const phone = await openOffline('edit-checklist-template');

    await typeInto('Name', 'Load-out');
    await typeInto('Step 1', 'Count cases\n\n Strap carts \n');
    await press('Save');
    await phone.goOnline();

    await waitForTemplate({
      name: 'Load-out',
      steps: ['Count cases', 'Strap carts'],
    });
  });

  test('needs a step', async () => {
    await openOffline('edit-checklist-template');
    await typeInto('Name', 'Load-out');

    await press('Save');

    expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
  });

  test('has steps that can be reordered', async () => {
    const {id} = await createTemplate();
    const phone = await openOffline(`edit-checklist-template/${id}`);

    await press('Steps: Reorder');
    await press('Move step 3 up');
    await press('Save');
    await phone.goOnline();

    await waitForTemplate({steps: ['Clean', 'Charge', 'Format']});
  });

  test('keeps a step that a teammate added during an offline edit', async () => {
    const {id, steps} = await createTemplate();
    const phone = await openOffline(`edit-checklist-template/${id}`);
    await jon.put(`/checklist-templates/${id}`, {steps: [...steps, 'Label']});

    await press('Remove step 1');
    await press('Save');
    await phone.goOnline();

    await waitForTemplate({steps: ['Format', 'Charge', 'Label']});
  });
});

describe('a run', () => {
  test('attaches to a checkout', async () => {
    await createTemplate();
    const checkout = await jon.checkOut([await mara.createItem()]);
    const phone = await openOffline('start-checklist');

    await press('For');
    await press(/Checkout to Jon Keller/);
    await press('Start checklist');
    await phone.goOnline();

    await waitForRun({targetType: 'checkout', targetId: checkout.id});
  });

  test('needs a shoot or a checkout', async () => {
    await createTemplate();
    await openOffline('start-checklist');

    await press('Start checklist');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose the shoot/);
  });

  test('that starts offline keeps its steps when the template changes', async () => {
    const [template, shoot] = [await createTemplate(), await createShoot()];
    const phone = await openOffline(`shoots/${shoot.id}`);
    await jon.put(`/checklist-templates/${template.id}`, {steps: ['Label']});

    await press('Checklists: Add');
    await press('Start checklist');
    await press('Format', 'checkbox');
    await phone.goOnline();

    await waitForRun({
      targetId: shoot.id,
      steps: ['Clean', 'Format', 'Charge'],
      checked: [false, true, false],
    });
  });

  test('keeps the ticks of two members on different steps', async () => {
    const run = await mara.post('/checklist-runs', {
      templateId: (await createTemplate()).id,
      targetType: 'shoot',
      targetId: (await createShoot()).id,
    });
    const phone = await openOffline(`checklists/${run.id}`);
    await jon.put(`/checklist-runs/${run.id}/steps/2`, {checked: true});

    await press('Clean', 'checkbox');
    await phone.goOnline();

    await screen.findByText('2 of 3 steps');
    await waitForRun({checkedBy: [mara.id, null, jon.id]});
  });
});

test('a template that is created while starting a checklist is the one that starts', async () => {
  await createTemplate();
  const shoot = await createShoot();
  await launchApp(mara);
  await openPath(`start-checklist?targetType=shoot&targetId=${shoot.id}`);

  await press(/New template/);
  await typeInto('Name', 'Load-out');
  await typeInto('Step 1', 'Count cases');
  await press('Save');
  await press('Start checklist');

  await waitForRun({name: 'Load-out'});
});
