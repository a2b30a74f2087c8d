import type { FastifyInstance } from 'fastify';
import { Refused } from './refusal';

/** For every route but sync. The largest such body is a store's receipt. */
export const BODY_LIMIT = 64 * 1024;

/** A mistake, the deepest thing in any request, lies seven levels down. */
const DEEPEST = 16;
/** Real sessions fill the largest sync with under 750,000 values. */
const MOST_VALUES = 900_000;

/** Megabytes of brackets or commas take seconds to parse, so they are counted first. */
function shapeRefusal(json: string): Refused | undefined {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') inString = !inString;
    else if (inString) at += Number(character === '\\');
    else if (character === ']' || character === '}') depth--;
    else if (character === '[' || character === '{' || character === ',') {
      values++;
      if (character !== ',') depth++;
    }
    if (depth > DEEPEST) return new Refused('invalid_request', 'The body is nested too deeply');
    if (values > MOST_VALUES) return new Refused('too_large');
  }
  return undefined;
}

export function acceptOnlyPlainJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const refusal = shapeRefusal(json);
      if (refusal) done(refusal);
      else void parse(request, json, done);
    },
  );
}
