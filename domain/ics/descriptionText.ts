import { Parser } from 'htmlparser2';

/** Plain text such as "a < b" or "Maya <maya@example.com>" has none of these tags. */
const HTML_TAG = /<(br ?\/?|\/(a|b|i|u|p|em|strong|span|div|li|h\d|table|html|html-blob))>/i;
const BLOCK_ELEMENT = /^(p|div|ul|ol|li|tr|h\d)$/;
const HIDDEN_ELEMENT = /^(script|style|title)$/;

/** Converts a description that contains HTML, as Google Calendar writes it, and keeps link targets. */
export function convertHtmlDescription(description: string): string {
  if (!HTML_TAG.test(description)) return description;
  const lines: string[] = [];
  let line = '';
  let link = { url: '', text: '' };
  let isHidden = false;

  function endLine(): void {
    lines.push(line.trim());
    line = '';
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'br' || (BLOCK_ELEMENT.test(name) && /[^\s•]/.test(line))) endLine();
      if (name === 'li') line = '• ';
      if (name === 'a')
        link = { url: attributes.href?.replace(/^(mailto|tel):/, '') ?? '', text: '' };
      isHidden = HIDDEN_ELEMENT.test(name);
    },
    ontext(text) {
      link.text += text;
      if (!isHidden) line += text.replace(/\u00a0/g, ' ');
    },
    onclosetag(name) {
      if (name === 'a' && !link.text.includes(link.url)) line += ` (${link.url})`;
      if (name === 'td' || name === 'th') line += ' ';
      if (BLOCK_ELEMENT.test(name) && line.trim()) endLine();
      isHidden = false;
    },
  });
  parser.end(description);
  endLine();
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
