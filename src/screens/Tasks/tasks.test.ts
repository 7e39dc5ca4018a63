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

function createTask(title: string, assignee = mara) {
  return mara.post('/tasks', {title, assigneeId: assignee.id});
}

async function openTasks() {
  const phone = await launchApp(mara);
  await press('Tasks', 'tab');
  return phone;
}

function waitForTasks(results: object[]) {
  return waitForServer(() => mara.get('/tasks'), {results});
}

test.each([
  ['Mine', ['Own']],
  ['All', ['Own', 'Other']],
  ['Done', ['Finished']],
])('the filter %s lists %j', async (filter, expectedTitles) => {
  await createTask('Own');
  await createTask('Other', jon);
  await mara.put(`/tasks/${(await createTask('Finished')).id}`, {done: true});
  await openTasks();

  await press(filter, 'radio');

  const titles = ['Own', 'Other', 'Finished'].filter(name =>
    screen.queryByRole('checkbox', {name}),
  );
  expect(titles).toEqual(expectedTitles);
});

test('a task that is written offline reaches the server with its fields', async () => {
  const shoot = await mara.post('/shoots', {
    name: 'Harbour documentary',
    start: '2099-03-01',
    end: '2099-03-03',
  });
  const phone = await openTasks();
  phone.goOffline();

  await press('New task');
  await typeInto('Title', 'Book the van');
  await typeInto('Notes', 'High roof');
  await press('Due');
  await press('Done');
  await press('Assignee');
  await press(/Jon Keller/);
  await press('Shoot');
  await press(/Harbour documentary/);
  await press('Save');
  await phone.goOnline();

  await waitForTasks([
    {
      title: 'Book the van',
      notes: 'High roof',
      dueAt: expect.any(String),
      assigneeId: jon.id,
      shootId: shoot.id,
    },
  ]);
});

test('a task without a title is refused', async () => {
  await openTasks();
  await press('New task');

  await press('Save');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('a task that is completed from the list stays there, checked', async () => {
  await createTask('Charge V-mounts');
  await openTasks();

  await press('Charge V-mounts', 'checkbox');

  await waitForTasks([{done: true}]);
  expect(screen.getByRole('checkbox', {name: 'Charge V-mounts'})).toBeChecked();
});

test('a task is reopened from the list', async () => {
  const task = await createTask('Charge V-mounts');
  await mara.put(`/tasks/${task.id}`, {done: true});
  await openTasks();
  await press('Done', 'radio');

  await press('Charge V-mounts', 'checkbox');

  await waitForTasks([{done: false, completedAt: null}]);
});

test("an offline edit keeps a teammate's edit of another field", async () => {
  const task = await createTask('Charge V-mounts');
  const phone = await launchApp(mara);
  phone.goOffline();
  await jon.put(`/tasks/${task.id}`, {notes: 'All eight'});
  await openPath(`edit-task/${task.id}`);

  await typeInto('Title', 'Charge batteries');
  await press('Save');
  await phone.goOnline();

  await waitForTasks([{title: 'Charge batteries', notes: 'All eight'}]);
});

test("a teammate's new task appears live", async () => {
  await openTasks();

  await jon.post('/tasks', {title: 'Order gels', assigneeId: mara.id});

  expect(
    await screen.findByRole('checkbox', {name: 'Order gels'}),
  ).toBeOnTheScreen();
});

test('a task is deleted after a confirmation', async () => {
  const task = await createTask('Charge V-mounts');
  await launchApp(mara);
  await openPath(`tasks/${task.id}`);

  await press('Edit task');
  await press('Delete task');
  await press('Delete');

  await waitForTasks([]);
});
