import {randomBytes} from 'node:crypto';
import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {FakeCryptography} from '../../dev/device/FakeCryptography';
import {setClockOffset} from '../../dev/serverControls';
import {
  buildShareUrl,
  createRecovery,
  encryptDocument,
  generateKey,
} from '../../src/domain/lockboxEncryption';
import {pressButton, setUpBrowser} from './harness';

const harness = setUpBrowser();
const cryptography = new FakeCryptography();

afterEach(() => setClockOffset(harness.server.url, 0));

/** Uploads and shares a document with the app's own encryption code. */
async function shareDocument(content = randomBytes(1000), fields = {}) {
  const {api} = await harness.signUp();
  const workspaceKey = generateKey(cryptography);
  const recovery = await createRecovery(cryptography, workspaceKey);
  const {data: key} = await api.post('/lockbox/keys', {
    wrappedKey: recovery.wrappedKey,
  });

  const {ciphertext, iv, wrappedKey} = await encryptDocument(
    cryptography,
    workspaceKey,
    content,
  );
  const form = new FormData();
  Object.entries({
    title: 'Filming permit',
    fileName: 'permit.pdf',
    keyId: key.id,
    iv,
    wrappedKey,
    ...fields,
  }).forEach(([name, value]) => form.append(name, value));
  form.append('ciphertext', new Blob([ciphertext]));
  const {data: doc} = await api.post('/lockbox/docs', form);

  const {data: link} = await api.post(`/lockbox/docs/${doc.id}/links`);
  return {
    api,
    link,
    url: await buildShareUrl(cryptography, workspaceKey, wrappedKey, link.url),
  };
}

async function readHeading(page: Page) {
  return page.locator('body:not([data-state="loading"]) h1').innerText();
}

async function downloadDocument(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', {name: 'Download'}).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test('a recipient without an account downloads identical bytes', async () => {
  const content = randomBytes(3_000_000);
  const {url} = await shareDocument(content);

  const download = await downloadDocument(await harness.openPage(url));

  expect(download.name).toBe('permit.pdf');
  expect(download.content.equals(content)).toBe(true);
});

test.each([
  [6, 'Filming permit'],
  [8, 'Link expired'],
])(
  'acceptance check 11: on day %i the page shows "%s"',
  async (day, expectedHeading) => {
    const {url} = await shareDocument();
    await setClockOffset(harness.server.url, day);

    expect(await readHeading(await harness.openPage(url))).toBe(
      expectedHeading,
    );
  },
);

test('a revoked link shows "Link expired"', async () => {
  const {api, link, url} = await shareDocument();
  await api.post(`/lockbox/links/${link.id}/revoke`);

  expect(await readHeading(await harness.openPage(url))).toBe('Link expired');
});

test('ciphertext that was altered on the server is refused', async () => {
  const {api, url} = await shareDocument();
  const {workspaceId} = (await api.get('/me')).data;
  const directory = path.join(
    harness.server.environment.STORAGE_DIRECTORY,
    workspaceId,
    'lockbox',
  );
  const blobPath = path.join(directory, (await readdir(directory))[0]);
  const ciphertext = await readFile(blobPath);
  ciphertext[0] += 1;
  await writeFile(blobPath, ciphertext);

  expect(await readHeading(await harness.openPage(url))).toBe(
    'This document can’t be opened',
  );
});

test('a link that was cut off says so', async () => {
  const {url} = await shareDocument();

  expect(await readHeading(await harness.openPage(url.slice(0, -5)))).toBe(
    'This link is incomplete',
  );
});

test('an HTML document and its title stay text', async () => {
  const html = '<img src=x onerror="document.title=1">';
  const {url} = await shareDocument(Buffer.from(html), {
    title: html,
    fileName: 'page.html',
    mimeType: 'text/html',
  });
  const page = await harness.openPage(url);

  expect(await readHeading(page)).toBe(html);
  expect((await downloadDocument(page)).content.toString()).toBe(html);
});

test('no request holds the key, and no URL holds the token', async () => {
  const {link, url} = await shareDocument();
  const page = await harness.openPage('about:blank');
  const requests = [];
  page.on('request', request =>
    requests.push({
      url: request.url(),
      headers: request.headers(),
      body: request.postData(),
    }),
  );

  await page.goto(url);
  await readHeading(page);

  expect(JSON.stringify(requests)).not.toContain(url.split('&key=')[1]);
  expect(requests.map(request => request.url).join()).not.toContain(link.token);
});

test('a failed download can be retried', async () => {
  const {url} = await shareDocument();
  const page = await harness.openPage('about:blank');
  await page.route('**/share/ciphertext', route => route.abort(), {times: 1});
  await page.goto(url);

  await pressButton(page, 'Try again');

  expect(await readHeading(page)).toBe('Filming permit');
});

test('the page follows the browser’s language', async () => {
  const page = await harness.openPage(
    `/share#token=${'a'.repeat(43)}`,
    undefined,
    {locale: 'de-AT'},
  );

  expect(await readHeading(page)).toBe('Link abgelaufen');
});
