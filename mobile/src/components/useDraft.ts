import type { Parsed } from '@ayah-grove/core/input';
import { useState } from 'react';
import { inputMessage } from '../i18n';

/** Text being typed into a field, with the rule that it must meet. */
export interface Draft<Value> {
  /** Spread on a `Field`. */
  field: { value: string; onChangeText: (text: string) => void; error?: string };
  /** Hands on the clean value, or shows what is wrong and keeps the text. */
  submit(accept: (value: Value) => void): void;
}

export function useDraft<Value>(
  parse: (text: string) => Parsed<Value>,
  initial = '',
): Draft<Value> {
  const [draft, setDraft] = useState<{ value: string; error?: string }>({ value: initial });
  return {
    field: { ...draft, onChangeText: value => setDraft({ value }) },
    submit(accept) {
      const parsed = parse(draft.value);
      if (parsed.ok) accept(parsed.value);
      else setDraft({ ...draft, error: inputMessage(parsed.problem) });
    },
  };
}
