// A new field fails these tests until it is documented and a fixture of a new format has it.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FORMAT_VERSION } from '@/constants/limits';
import { RECORD_SCHEMAS } from '@/types/planner.types';
import { settingsSchema } from '@/types/settings.types';

function readProjectFile(filePath) {
  return readFileSync(path.join(__dirname, '../..', filePath), 'utf8');
}

const backup = JSON.parse(readProjectFile(`test/fixtures/format${FORMAT_VERSION}/backup.json`));
const specification = readProjectFile('docs/data-format.md');

describe.each(Object.entries({ ...RECORD_SCHEMAS, settings: settingsSchema }))(
  'each field of %s',
  (name, schema) => {
    const fields = Object.keys(schema.shape);

    it('has a value in the frozen backup', () => {
      const records = [backup[name]].flat();

      expect(fields.filter((field) => !records.some((record) => record[field]))).toEqual([]);
    });

    it('is in docs/data-format.md', () => {
      expect(fields.filter((field) => !specification.includes(`\`${field}\``))).toEqual([]);
    });
  },
);
