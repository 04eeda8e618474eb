import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 5;
const MAX_CAUSE_COUNT = 3;
const MAX_ISSUE_COUNT = 3;
/** Any other key is the id of a record, which can contain a file name. */
const FIELD_NAME_PATTERN = /^[a-z][A-Za-z]*$/;

/** The parts of a platform's message that can hold a credential or text of the user. */
const PRIVATE_TEXT_PATTERNS = [
  // A file name can contain spaces, so a path or URL extends to the end of its line.
  /\S*\/.*/g,
  // Quoted text can contain quotes, so it extends from the first quote to the last.
  /(["“„«‹「‘`]|\B')[^]*(["”“»›」`]|['’]\B)/g,
  /["“„«‹「‘`][^]*/g,
  /\S+@\S+/g,
  /Bearer \S+/g,
  /(?=[\w.-]*\d)[\w.-]{32,}/g,
];

function redactMessage(message: string): string {
  return PRIVATE_TEXT_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/** The message of a ZodError is JSON, which redactMessage would remove as quoted text. */
function getMessage(error: Error): string {
  if (!(error instanceof ZodError)) return redactMessage(error.message);
  const issueTexts = error.issues.slice(0, MAX_ISSUE_COUNT).map(({ code, path }) => {
    const keys = path.map(String).map(key => (FIELD_NAME_PATTERN.test(key) ? key : '*'));
    return `${code} at ${['$', ...keys].join('.')}`;
  });
  return issueTexts.join('; ');
}

function getDetails(error: Error): string[] {
  const details = 'code' in error && error.code ? [`code ${error.code}`] : [];
  if (isAxiosError(error) && error.config) {
    details.push(`${error.config.method?.toUpperCase()} ${error.config.url}`);
  }
  return details;
}

/** A stack repeats the message before its frames. */
function getStackFrames({ message, stack = '' }: Error): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter(line => /^\s+at /.test(line)).slice(0, MAX_FRAME_COUNT);
}

/** Describes error and its causes without credentials and without text of the user. */
export function describeError(error: unknown, causeCount = 0): string {
  if (!(error instanceof Error)) return redactMessage(String(error));
  const summary = [`${error.name}: ${getMessage(error)}`, ...getDetails(error)];
  const lines = [summary.join(', '), ...getStackFrames(error)];
  if (error.cause !== undefined && causeCount < MAX_CAUSE_COUNT) {
    lines.push(`Caused by ${describeError(error.cause, causeCount + 1)}`);
  }
  return lines.join('\n');
}
