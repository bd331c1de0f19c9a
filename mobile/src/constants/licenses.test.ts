import manifest from '../../package.json';
import licenses from './licenses.json';

it('lists every dependency (update with `npm run generate:licenses`)', () => {
  expect(licenses.map(({ name }) => name)).toEqual(Object.keys(manifest.dependencies));
});
