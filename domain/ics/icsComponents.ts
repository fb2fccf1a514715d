import ICAL from 'ical.js';

import { CONTROL_CHARACTERS } from './icsFormat';
import type { IncrementalTask } from './incrementalTask';

// `ICAL.parse` cannot be suspended and throws for the whole file on one malformed line, so this
// module splits the file into components and passes ical.js one property at a time.

export interface IcsComponent {
  /** In lower case, as are the keys of `linesByProperty`. */
  name: string;
  linesByProperty: Map<string, string[]>;
  subcomponents: IcsComponent[];
  /** False when the END line is missing. */
  isTerminated: boolean;
  hasInvalidLine: boolean;
}

export interface IcsProperty {
  /** The keys are in lower case. */
  parameters: Partial<Record<string, string>>;
  value: string;
}

const HEADER_LENGTH = 1000;
const PROPERTY_NAME = /^[\w-]+(?=[;:])/;
const SUBCOMPONENT_NAMES = [
  'valarm',
  'standard',
  'daylight',
  'vlocation',
  'vresource',
  'participant',
];

/** Unescapes text and leaves other values as written: ical.js converts dates without validation. */
const TEXT_ONLY_DESIGN = {
  ...ICAL.design.icalendar,
  value: { text: ICAL.design.icalendar.value.text },
};

function isContinuation(line: string | undefined): line is string {
  return line?.[0] === ' ' || line?.[0] === '\t';
}

function* unfoldLines(text: string): Generator<{ line: string; fraction: number }> {
  // `trim` also removes a byte order mark.
  const lines = text.trim().split(/[\r\n]+/);
  let unfoldedLine = '';
  for (const [index, line] of lines.entries()) {
    unfoldedLine = isContinuation(line) ? unfoldedLine + line.slice(1) : line;
    if (!isContinuation(lines[index + 1]))
      yield {
        line: unfoldedLine.replace(CONTROL_CHARACTERS, '').trimEnd(),
        fraction: index / lines.length,
      };
  }
}

export function isCalendarText(text: string): boolean {
  const [firstLine] = unfoldLines(text.slice(0, HEADER_LENGTH));
  return firstLine?.line.toUpperCase() === 'BEGIN:VCALENDAR';
}

function addPropertyLine({ linesByProperty }: IcsComponent, name: string, line: string): void {
  const lines = linesByProperty.get(name);
  if (lines) lines.push(line);
  else linesByProperty.set(name, [line]);
}

/** Returns each VCALENDAR and its direct children as one flat list, in file order. */
export function* splitComponents(text: string): IncrementalTask<IcsComponent[]> {
  const components: IcsComponent[] = [];
  let openComponents: IcsComponent[] = [];

  function beginComponent(name: string): void {
    const component: IcsComponent = {
      name,
      linesByProperty: new Map(),
      subcomponents: [],
      isTerminated: false,
      hasInvalidLine: false,
    };
    // The depth follows from the name, so that a missing END line affects only its own component.
    const childDepth = SUBCOMPONENT_NAMES.includes(name) || name.startsWith('x-') ? 2 : 1;
    const ancestors = openComponents.slice(0, name === 'vcalendar' ? 0 : childDepth);
    (ancestors[1]?.subcomponents ?? components).push(component);
    openComponents = [...ancestors, component];
  }

  function endComponent(name: string): void {
    const component = openComponents.find((candidate) => candidate.name === name);
    if (!component) return;
    component.isTerminated = true;
    openComponents = openComponents.slice(0, openComponents.indexOf(component));
  }

  for (const { line, fraction } of unfoldLines(text)) {
    const name = PROPERTY_NAME.exec(line)?.[0].toLowerCase();
    const component = openComponents.at(-1);
    if (name === 'begin') {
      beginComponent(line.slice('begin:'.length).trim().toLowerCase());
      yield fraction;
    } else if (name === 'end') endComponent(line.slice('end:'.length).trim().toLowerCase());
    else if (component && name) addPropertyLine(component, name, line);
    else if (component) component.hasInvalidLine = true;
  }
  return components;
}

/** A line with malformed parameters has an empty value, which every reader treats as invalid. */
function parsePropertyLine(line: string): IcsProperty[] {
  try {
    const [, parameters, , ...values] = ICAL.parse.property(line, TEXT_ONLY_DESIGN);
    return values.flat().map((value: string) => ({ parameters, value: value.trim() }));
  } catch {
    return [{ parameters: {}, value: '' }];
  }
}

/** Returns one entry per value, for a property that repeats or lists several values. */
export function readProperties(component: IcsComponent, name: string): IcsProperty[] {
  return component.linesByProperty.get(name)?.flatMap(parsePropertyLine) ?? [];
}

/** Returns the first value of a property, or an empty string. */
export function readValue(component: IcsComponent, name: string): string {
  return readProperties(component, name)[0]?.value ?? '';
}
