/** Breaks `text` at spaces into lines of up to `maxLength` characters. A longer word stays whole. */
export function wrapWords(text: string, maxLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/\s+/)) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + 1 + word.length <= maxLength)
      lines[lines.length - 1] = `${lastLine} ${word}`;
    else lines.push(word);
  }
  return lines;
}
