import { AxiosError } from 'axios';
import { z } from 'zod';

import { describeError } from './describeError';

function getSummary(message: string) {
  return describeError(new Error(message)).split('\n')[0];
}

it('names the error, its message and its code', () => {
  const error = Object.assign(new TypeError('No space left on device'), { code: 'ENOSPC' });

  expect(describeError(error)).toMatch(/^TypeError: No space left on device, code ENOSPC\n +at /);
});

it('includes the cause', () => {
  const error = new Error('write failed', { cause: new Error('disk full') });

  expect(describeError(error)).toContain('Caused by Error: disk full');
});

it('names the field of a schema violation, but not the id of its record', () => {
  const schema = z.record(z.string(), z.object({ bytes: z.number() }));

  const { error } = schema.safeParse({ '/My plan.pdf': { bytes: 'many' } });

  expect(describeError(error).split('\n')[0]).toBe('ZodError: invalid_type at $.*.bytes');
});

it('describes a request without its headers and body', () => {
  const config = {
    method: 'put',
    url: '/snapshot',
    headers: { Authorization: 'secret' },
    data: 'notes',
  };
  const error = Object.assign(new AxiosError('status code 500', 'ERR_BAD_RESPONSE', config), {
    stack: '',
  });

  expect(describeError(error)).toBe(
    'AxiosError: status code 500, code ERR_BAD_RESPONSE, PUT /snapshot',
  );
});

it.each([
  ['The file “Dad’s Spitfire.pdf” couldn’t be opened', 'The file [redacted] couldn’t be opened'],
  ["Can't read 'Dad's Spitfire.pdf' now", "Can't read [redacted] now"],
  ['Unexpected token in "my "secret" notes" at 4', 'Unexpected token in [redacted] at 4'],
  ['Unterminated string "my secret notes', 'Unterminated string [redacted]'],
  ['No file at /Tinlet/Spitfire Mk I/plan.pdf', 'No file at [redacted]'],
  ['No account for ann@example.com', 'No account for [redacted]'],
  ['Refused Bearer abc', 'Refused [redacted]'],
  ['Bad token ya29.a0AfH6SMBx3kLqPzR8vTnYw2cDeFgHiJk', 'Bad token [redacted]'],
])('redacts %s', (message, expectedMessage) => {
  expect(getSummary(message)).toBe(`Error: ${expectedMessage}`);
});

it('does not mistake a line of the message for a stack frame', () => {
  expect(describeError(new Error('Invalid "notes\n  at my bench"'))).not.toContain('my bench');
});
