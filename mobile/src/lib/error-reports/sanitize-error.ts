import { getErrorCode } from '@/lib/api/errors';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 20;

// A message can quote anything: a draft, a search in a URL, a token. No pattern recognizes all
// of those, so only text that the JavaScript engine or React builds from source code is kept.
const SAFE_MESSAGE_PATTERNS = [
  /^Cannot (read|set) property '[\w$]+' of (null|undefined)/,
  /^Cannot (read|set) properties of (null|undefined)( \(\w+ '[\w$]+'\))?/,
  /^Cannot convert (null|undefined) value to object/,
  /^Property '[\w$]+' doesn't exist/,
  /^[\w$.]+ is not (a function|defined|iterable)/,
  /^Invalid (array length|hook call|time value)/,
  /^JSON Parse error/,
  /^Maximum (call stack size|update depth) exceeded/,
  /^Rendered (fewer|more) hooks/,
  /^Element type is invalid/,
  /^Objects are not valid as a React child/,
  /^Text strings must be rendered within a <Text> component/,
  /^Too many re-renders/,
];
const ERROR_CODE_PATTERN = /^[A-Z][A-Z_]+$/;
const FRAME_PATTERN = /^\s+at (?:async |new )?(?:([\w$.]{1,100}) \()?.*:(\d+:\d+)\)?$/gm;

/** Reduces any thrown value to a message and a stack that contain no token and no user text. */
export function sanitizeError(error: unknown): { message: string; stack: string } {
  if (!(error instanceof Error)) return { message: `Thrown ${typeof error}`, stack: '' };
  const frames = parseStackFrames(error);
  const safeText = findSafeMessage(error) ?? findErrorCode(error);
  const message = safeText
    ? `${error.name}: ${safeText}`
    : `${error.name} in ${frames[0]?.functionName ?? 'native code'}`;
  return {
    message: message.slice(0, MAX_MESSAGE_LENGTH),
    stack: frames.map(({ functionName, position }) => `${functionName}@${position}`).join('\n'),
  };
}

function findSafeMessage({ message }: Error): string | undefined {
  return SAFE_MESSAGE_PATTERNS.map((pattern) => pattern.exec(message)?.[0]).find(Boolean);
}

/** Returns the API's error code, or the constant that axios or an Expo module sets as `code`. */
function findErrorCode(error: Error): string | undefined {
  const code = getErrorCode(error) ?? ('code' in error ? String(error.code) : '');
  return ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

function parseStackFrames({ message, stack = '' }: Error) {
  // The stack starts with the message, whose lines could otherwise be read as frames.
  return [...stack.replace(`: ${message}`, '').matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', position]) => ({ functionName, position }));
}
