import { MAX_PASTE_LENGTH } from '@/constants/limits';
import { type Todo, todoSchema } from '@/types/todo.types';
import { formatCount } from '@/utils/text';

export type TodoDraft = Pick<Todo, 'text' | 'done'>;

type TodoParseResult = { drafts: TodoDraft[] } | { errorMessage: string };

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** A bullet or a number, as in "- Milk" and "2) Milk". */
const LIST_MARKER = /^(?:[-*+•◦▪‣–—]|\d{1,3}[.)])(?:\s+|$)/;
/** A Markdown or Unicode checkbox. The group captures a checked one. */
const CHECKBOX_MARKER = /^(?:\[ ?\]|☐|(\[x\]|[☑☒✓✔✅]\ufe0f?))\s*/i;

export function countLines(text: string): number {
  return text.split(LINE_BREAK).length;
}

/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function normalizeTodoText(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function findTodoTextError(text: string): string | undefined {
  return todoSchema.shape.text.safeParse(text).error?.issues[0]?.message;
}

function parseListItem(line: string): TodoDraft {
  const item = line.replace(LIST_MARKER, '');
  return {
    text: item.replace(CHECKBOX_MARKER, ''),
    done: CHECKBOX_MARKER.exec(item)?.[1] !== undefined,
  };
}

/**
 * Returns one draft per non-blank line of `input`, or the first error. A single line is taken
 * literally; several lines are a list, whose bullets, numbers and checkboxes are not text.
 */
export function parseTodoInput(input: string): TodoParseResult {
  if (input.length > MAX_PASTE_LENGTH)
    return {
      errorMessage: `Paste at most ${formatCount(MAX_PASTE_LENGTH, 'character')} at a time`,
    };
  const lines = input.split(LINE_BREAK).map(normalizeTodoText);
  const isList = lines.filter(Boolean).length > 1;
  const drafts: TodoDraft[] = [];
  for (const [index, line] of lines.entries()) {
    const draft = isList ? parseListItem(line) : { text: line, done: false };
    if (draft.text === '') continue;
    const errorMessage = findTodoTextError(draft.text);
    if (errorMessage)
      return { errorMessage: isList ? `${errorMessage} in line ${index + 1}` : errorMessage };
    drafts.push(draft);
  }
  return { drafts };
}
