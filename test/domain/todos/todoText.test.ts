import { parseTodoInput } from '@/domain/todos/todoText';

function createResult(...texts) {
  return { drafts: texts.map((text) => ({ text, done: false })) };
}

describe('parseTodoInput', () => {
  it('returns nothing for blank input', () => {
    expect(parseTodoInput(' \n\t')).toEqual({ drafts: [] });
  });

  it('takes a single line literally', () => {
    expect(parseTodoInput('1. May picnic\n')).toEqual(createResult('1. May picnic'));
  });

  it('collapses whitespace', () => {
    expect(parseTodoInput('  Milk\t\t2 l ')).toEqual(createResult('Milk 2 l'));
  });

  it.each(['\n', '\r\n', '\r', '\u2028', '\n \n'])('splits at %j', (separator) => {
    expect(parseTodoInput(`Milk${separator}Eggs`)).toEqual(createResult('Milk', 'Eggs'));
  });

  it.each(['- ', '* ', '•\t', '1. ', '12) ', '- [ ] ', '☐ '])(
    'removes the list marker %j',
    (marker) => {
      expect(parseTodoInput(`${marker}Milk\n${marker}Eggs`)).toEqual(createResult('Milk', 'Eggs'));
    },
  );

  it('skips a list item without text', () => {
    expect(parseTodoInput('- Milk\n- Eggs\n- ')).toEqual(createResult('Milk', 'Eggs'));
  });

  it('keeps a number that is part of the text', () => {
    expect(parseTodoInput('1.5 kg flour\n-18 freezer')).toEqual(
      createResult('1.5 kg flour', '-18 freezer'),
    );
  });

  it.each(['- [x] ', '[X] ', '☑️ ', '✓ '])('reads %j as done', (marker) => {
    expect(parseTodoInput(`Milk\n${marker}Eggs`)).toEqual({
      drafts: [
        { text: 'Milk', done: false },
        { text: 'Eggs', done: true },
      ],
    });
  });

  it('accepts 200 characters', () => {
    expect(parseTodoInput('x'.repeat(200))).toEqual(createResult('x'.repeat(200)));
  });

  it('rejects 201 characters', () => {
    expect(parseTodoInput('x'.repeat(201))).toEqual({ errorMessage: 'Use at most 200 characters' });
  });

  it('names the line of a list that is too long', () => {
    expect(parseTodoInput(`Milk\n\n${'x'.repeat(201)}`)).toEqual({
      errorMessage: 'Use at most 200 characters in line 3',
    });
  });

  it('rejects a paste of more than 10,000 characters', () => {
    expect(parseTodoInput('Milk\n'.repeat(2001))).toEqual({
      errorMessage: 'Paste at most 10,000 characters at a time',
    });
  });
});
