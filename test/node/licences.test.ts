import { dependencies } from '../../package.json';
import licences from '../../src/assets/licences.json';

test('licences.json covers every dependency (npm run generate:licences)', () => {
  const listedNames = licences.flatMap(({ names }) => names);
  const missingNames = Object.keys(dependencies).filter(
    name => !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
