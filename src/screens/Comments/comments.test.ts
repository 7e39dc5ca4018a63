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
let task: {id: string};

beforeEach(async () => {
  mara = await createWorkspace();
  jon = await mara.inviteMember('Jon Keller');
  task = await mara.post('/tasks', {title: 'Charge V-mounts'});
});

async function openThread(member = mara) {
  const phone = await launchApp(member);
  await openPath(`comments/task/${task.id}`);
  return phone;
}

function postComment(author: TestMember, text: string, fields = {}) {
  const body = {parentType: 'task', parentId: task.id, text, ...fields};
  return author.post('/comments', body);
}

function waitForComments(results: object[]) {
  return waitForServer(() => mara.get('/comments'), {results});
}

test('@ suggests teammates, but not the author', async () => {
  await openThread();

  await typeInto('Comment', '@');

  expect(screen.getByRole('button', {name: /Jon Keller/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Mara Okafor/})).toBeNull();
});

test('of two members with one name, only the selected one is mentioned', async () => {
  const namesake = await mara.inviteMember('Jon Keller');
  await openThread();

  await typeInto('Comment', '@Jon Kel');
  await press(namesake.profile.email);
  await press('Send comment');

  await waitForComments([{text: '@Jon Keller', mentionIds: [namesake.id]}]);
});

test('a mention that is deleted before sending notifies nobody', async () => {
  await openThread();
  await typeInto('Comment', '@');
  await press(/Jon Keller/);

  await typeInto('Comment', 'Never mind');
  await press('Send comment');

  await waitForComments([{text: 'Never mind', mentionIds: []}]);
});

test('an offline comment is pending, and is sent on reconnection', async () => {
  const phone = await openThread();
  phone.goOffline();

  await typeInto('Comment', 'From the boat');
  await press('Send comment');
  await screen.findByText('Pending');
  await phone.goOnline();

  await waitForComments([{text: 'From the boat'}]);
});

test("a teammate's comment appears live", async () => {
  await openThread();

  await postComment(jon, 'On my way');

  expect(await screen.findByText('On my way')).toBeOnTheScreen();
});

test('leaving with an unsent comment asks first', async () => {
  await openThread();
  await typeInto('Comment', 'Half a thought');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a comment over the limit shows an error and cannot be sent', async () => {
  await openThread();

  await typeInto('Comment', 'x'.repeat(5001));

  expect(screen.getByText('Use at most 5,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send comment'})).toBeDisabled();
});

test('an edited comment keeps its mention', async () => {
  await postComment(mara, '@Jon Keller at 7', {mentionIds: [jon.id]});
  await openThread();

  await press('Actions for the comment by Mara Okafor');
  await press('Edit comment');
  await screen.findByRole('button', {name: 'Save'});
  await typeInto('Comment', '@Jon Keller at 8');
  await press('Save');

  await waitForComments([{text: '@Jon Keller at 8', mentionIds: [jon.id]}]);
});

test("an admin deletes a teammate's comment", async () => {
  await postComment(jon, 'Wrong thread');
  await openThread();

  await press('Actions for the comment by Jon Keller');
  await press('Delete comment');
  await press('Delete');

  await waitForComments([]);
});

test("a member has no actions on a teammate's comment", async () => {
  await postComment(mara, 'Call is at 7');

  await openThread(jon);

  await screen.findByText('Call is at 7');
  expect(screen.queryByRole('button', {name: /^Actions for/})).toBeNull();
});

test('a thread whose task is deleted elsewhere says so', async () => {
  await openThread();

  await jon.delete(`/tasks/${task.id}`);

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
