export const FIRST_NAME_PLACEHOLDER = '{first_name}';

export interface TextSelection {
  start: number;
  end: number;
}

/** Splits `body` so that each placeholder is a segment of its own. */
export function splitByPlaceholder(body: string): string[] {
  return body.split(/(\{first_name\})/).filter(Boolean);
}

/** Replaces `selection` with the placeholder, and separates it from adjacent words. */
export function insertPlaceholder(body: string, { start, end }: TextSelection): string {
  const prefix = body.slice(0, start).replace(/(\S)$/, '$1 ');
  const suffix = body.slice(end).replace(/^(?=[\p{L}\p{N}{])/u, ' ');
  return prefix + FIRST_NAME_PLACEHOLDER + suffix;
}

/** Returns a mistyped placeholder, such as `{name}`, which customers would receive as it is. */
export function findUnknownPlaceholder(body: string): string | undefined {
  return body.match(/\{+[\w -]{1,30}\}+/g)?.find((match) => match !== FIRST_NAME_PLACEHOLDER);
}
