import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {de} from './de';
import {en} from './en';
import {es} from './es';

const SERVER_DIRECTORY = join(__dirname, '../../server/kitcall');

// Only the web workspace, which is in English, calls the routes of these packages.
const WEB_ONLY_PACKAGES = ['imports', 'exports'];

/** Returns the names of each text's placeholders, by the text's full key. */
function listPlaceholders(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [
          [
            prefix + name,
            [...new Set(value.match(/(?<={{)\w+/g))]
              .filter(word => word !== 'count')
              .sort(),
          ],
        ]
      : listPlaceholders(value, `${prefix}${name}.`),
  );
}

function listServerErrorCodes() {
  return readdirSync(SERVER_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter(
      path =>
        path.endsWith('.py') &&
        !WEB_ONLY_PACKAGES.some(name => path.startsWith(name)),
    )
    .flatMap(
      path =>
        readFileSync(join(SERVER_DIRECTORY, path), 'utf8').match(
          /(?<=Error\(\s*")[a-z_]+(?=",)/g,
        ) ?? [],
    );
}

test.each([
  ['German', de],
  ['Spanish', es],
])('%s has the keys and placeholders that English has', (_, translation) => {
  expect(Object.fromEntries(listPlaceholders(translation))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test('every plural has both of its forms', () => {
  const keys = listPlaceholders(en).map(([key]) => key);
  const getStems = suffix =>
    keys
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));

  expect(getStems('_one')).toEqual(getStems('_other'));
});

test('every error code that the server raises has a text', () => {
  const codes = listServerErrorCodes();

  expect(codes).toContain('asset_tag_used');
  expect(codes.filter(code => !(code in en.errors))).toEqual([]);
});
