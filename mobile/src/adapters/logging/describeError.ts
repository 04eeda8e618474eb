import { isAxiosError } from 'axios';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 5;
const MAX_CAUSE_COUNT = 3;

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
  const summary = [`${error.name}: ${redactMessage(error.message)}`, ...getDetails(error)];
  const lines = [summary.join(', '), ...getStackFrames(error)];
  if (error.cause !== undefined && causeCount < MAX_CAUSE_COUNT) {
    lines.push(`Caused by ${describeError(error.cause, causeCount + 1)}`);
  }
  return lines.join('\n');
}
