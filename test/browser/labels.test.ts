import {downloadBytes, pressButton, setUpBrowser} from './harness';

const harness = setUpBrowser();

test('labels for the selected gear download as a PDF', async () => {
  const admin = await harness.signUp();
  await admin.api.post('/items', {name: 'Tripod', assetTag: 'A-1'});
  await admin.api.post('/items', {name: 'Slate', assetTag: 'A-2'});
  const page = await harness.openPage('/app/labels', admin);
  await pressButton(page, 'Select all');

  const bytes = await downloadBytes(page, () =>
    pressButton(page, 'Download 2 labels'),
  );

  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});
