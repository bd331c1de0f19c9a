import { listFieldChanges } from './field-changes';

it('lists only the changed nutrient', () => {
  const changes = listFieldChanges(
    { name: 'Stew', analysis: { protein: 24, fat: 14 } },
    { name: 'Stew', analysis: { protein: 26, fat: 14 } },
  );

  expect(changes).toEqual([{ name: 'protein', label: 'Protein', before: ['24%'], after: ['26%'] }]);
});

it.each([
  [{ lifeStage: 'growth' }, 'Puppy or kitten'],
  [{ verdictCat: 'dangerous' }, 'Dangerous'],
  [{ hiddenReason: 'pendingModeration' }, 'Waiting for a moderator'],
  [{ weekStart: '2020-01-06' }, 'Jan 6, 2020'],
  [{ isPublished: false }, 'No'],
  [{ winnerCount: 0 }, '0'],
  [{ kcalPerKg: 3650 }, '3,650 kcal per kg'],
  [{ imageUrls: ['/media/a.jpg', '/media/b.jpg'] }, '2 photos'],
])('formats %j as "%s"', (after, expectedText) => {
  expect(listFieldChanges({}, after)).toMatchObject([{ before: null, after: [expectedText] }]);
});

it('leaves out ids', () => {
  expect(listFieldChanges({ productId: '1' }, { productId: '2', userId: '3' })).toEqual([]);
});

it('reports a replaced photo', () => {
  const changes = listFieldChanges({ photoUrl: '/media/a.jpg' }, { photoUrl: '/media/b.jpg' });

  expect(changes).toMatchObject([{ before: ['1 photo'], after: ['Replaced'] }]);
});

it('keeps two unchanged list items on each side of a change', () => {
  const [change] = listFieldChanges(
    { rawMaterials: [...'abcdef'] },
    { rawMaterials: [...'abcXdef'] },
  );

  expect(change).toMatchObject({ before: [...'…bcde…'], after: [...'…bcXde…'] });
});
