import { getProductFullName, getProductShortName } from './product-names';

it.each([
  ['Northpaw', 'Northpaw Salmon Kibble', 'Salmon Kibble'],
  ['NORTHPAW', 'Northpaw - Salmon Kibble', 'Salmon Kibble'],
  ['North', 'Northpaw Salmon Kibble', 'Northpaw Salmon Kibble'],
  ['Northpaw', 'Northpaw', 'Northpaw'],
  ['Northpaw', 'Northpaw -', 'Northpaw -'],
  ['', 'Salmon Kibble', 'Salmon Kibble'],
])('shortens brand "%s" and name "%s" to "%s"', (brand, name, expectedName) => {
  expect(getProductShortName({ brand, name })).toBe(expectedName);
});

it.each([
  ['Northpaw', 'Salmon Kibble', 'Northpaw Salmon Kibble'],
  ['NORTHPAW', 'Northpaw Salmon Kibble', 'Northpaw Salmon Kibble'],
  ['', 'Salmon Kibble', 'Salmon Kibble'],
])('joins brand "%s" and name "%s" as "%s"', (brand, name, expectedName) => {
  expect(getProductFullName({ brand, name })).toBe(expectedName);
});
