import {redactEvent} from './redactEvent';

function redactMessage(value) {
  return redactEvent({exception: {values: [{value}]}}).exception.values[0]
    .value;
}

describe('redactEvent', () => {
  test.each([
    ['a share link', 'https://kitcall.example/share/abc#key'],
    ['a deep link', 'kitcall://invitations/abc'],
    ['a session token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl'],
    ['a key', 'q83vASNFZ4mrze8BI0VniavN7wEjRWeJq83vASNFZ4k='],
    ['a recovery code', '7K2M-9QXA-4HTB-0ZRC-55NE-W8PD-3GJF-6YVS'],
    ['an e-mail address', 'mara@northlight.example'],
  ])('removes %s from the exception message', (_name, secret) => {
    expect(redactMessage(`Failed for ${secret} twice`)).toBe(
      'Failed for [redacted] twice',
    );
  });

  test('drops the request, the user, breadcrumbs and extra data', () => {
    const event = redactEvent({
      request: {headers: {Authorization: 'Bearer secret'}},
      user: {email: 'secret'},
      breadcrumbs: [{message: 'secret'}],
      extra: {config: 'secret'},
    });

    expect(JSON.stringify(event)).toBe('{}');
  });

  test('keeps the type and stack trace', () => {
    const exception = {
      type: 'TypeError',
      value: 'item is undefined',
      stacktrace: {frames: [{function: 'getHolder'}]},
    };

    expect(
      redactEvent({exception: {values: [exception]}}).exception.values,
    ).toEqual([exception]);
  });
});
