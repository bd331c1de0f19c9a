import { buildDictionaryEntry, REFERENCE_ENTRIES } from '@/test-support/dictionary-builders';

import { searchDictionary } from './search-dictionary';

function searchNames(query: string, entries = REFERENCE_ENTRIES) {
  const { matches, suggestions } = searchDictionary(entries, query);
  return {
    matches: matches.map((entry) => entry.name),
    suggestions: suggestions.map((entry) => entry.name),
  };
}

describe('matches', () => {
  it.each([
    ['grape', 'Grape', 'dangerous'],
    ['GRAPES!', 'Grape', 'dangerous'],
    ['grapefruit', 'Grapefruit', 'caution'],
    ['grape fruit', 'Grapefruit', 'caution'],
    ['cotton candy grapes', 'Grape', 'dangerous'],
    ['sultanas', 'Raisin', 'dangerous'],
    ['garlic bread', 'Garlic bread', 'dangerous'],
    ['bread with garlic', 'Garlic', 'dangerous'],
    ['bread dough', 'Raw yeast dough', 'dangerous'],
    ['mouldy bread', 'Moldy food', 'dangerous'],
    ['oatmeal raisin cookie', 'Oatmeal raisin cookie', 'dangerous'],
    ['oatmeal with raisins', 'Raisin', 'dangerous'],
    ['peanut butter with xylitol', 'Peanut butter with xylitol', 'dangerous'],
    ['peanut butter with birch sugar', 'Xylitol', 'dangerous'],
    ['sugar-free yogurt', 'Sugar-free food', 'dangerous'],
    ['birch sugar', 'Xylitol', 'dangerous'],
    ['tartar sauce', 'Ketchup', 'caution'],
    ['chicken', 'Cooked chicken', 'safe'],
    ['chicken and onions', 'Onion', 'dangerous'],
    ['uncooked salmon', 'Raw fish', 'dangerous'],
    ['corn dog', 'Sausage', 'caution'],
    ['easter egg', 'Milk chocolate', 'dangerous'],
    ['eggplant', 'Eggplant', 'caution'],
    ['green potato', 'Green or raw potato', 'dangerous'],
    ['cherry tomato', 'Ripe tomato', 'caution'],
    ['peach stone', 'Stone fruit pit', 'dangerous'],
    ['rice wine', 'Alcohol', 'dangerous'],
    ['fish sauce', 'Soy sauce', 'dangerous'],
    ['coffee beans', 'Coffee', 'dangerous'],
    ['mince pie', 'Fruit cake', 'dangerous'],
    ['mushroom', 'Wild mushroom', 'dangerous'],
    ['tea', 'Tea', 'dangerous'],
    ['pit', 'Stone fruit pit', 'dangerous'],
    ['Hershey’s', 'Milk chocolate', 'dangerous'],
    ['grape, tomato', 'Grape', 'dangerous'],
    ['jalapeño', 'Chili pepper', 'caution'],
    ['M&M’s', 'Milk chocolate', 'dangerous'],
    ['chicken wing', 'Bones', 'dangerous'],
    ['apple seed', 'Apple seeds', 'dangerous'],
    ['brownies', 'Chocolate dessert', 'dangerous'],
    ['tomato leaf', 'Green tomato and tomato plant', 'dangerous'],
    ['undercooked chicken', 'Raw meat', 'dangerous'],
    ['tea tree oil', 'Concentrated herb oil', 'dangerous'],
    ['raw ground beef', 'Raw meat', 'dangerous'],
    ['peach seed', 'Stone fruit pit', 'dangerous'],
    ['no sugar peanut butter', 'Sugar-free food', 'dangerous'],
    ['carrot cake', 'Raisin bread', 'dangerous'],
    ['banana bread', 'Cake and cookies', 'caution'],
  ])('answers "%s" with %s, which is %s for dogs', (query, name, verdictDog) => {
    expect(searchDictionary(REFERENCE_ENTRIES, query).matches[0]).toMatchObject({
      name,
      verdictDog,
    });
  });

  it.each([
    'can my dog eat carrots',
    'Are carrots safe for cats?',
    'is it ok to give my puppy a piece of cooked carrot',
    'are carrots toxic to dogs',
    'can my pit bull eat carrots',
    'Are carrots poisonous?',
  ])('ignores the filler in "%s"', (query) => {
    expect(searchNames(query).matches).toEqual(['Carrot']);
  });

  it('lists every named food, most dangerous first', () => {
    expect(searchNames('rice with cheese and onion').matches).toEqual([
      'Onion',
      'Cheese',
      'Cooked rice',
    ]);
  });

  it('ranks a food that needs caution only for cats above a safe food', () => {
    expect(searchNames('carrot and banana').matches).toEqual(['Banana', 'Carrot']);
  });

  it('lists a food once when the query names it twice', () => {
    expect(searchNames('raisins and sultanas').matches).toEqual(['Raisin']);
  });

  it('drops a name that is nested in a longer phrase', () => {
    expect(searchNames('grape tomato').matches).toEqual(['Ripe tomato']);
  });

  it.each([
    'grape,tomato',
    'grape; tomato',
    'grape/tomato',
    'grape & tomato',
    'grape - tomato',
    'grape，tomato',
  ])('reads "%s" as two foods', (query) => {
    expect(searchNames(query).matches).toEqual(['Grape', 'Ripe tomato']);
  });

  it('keeps both phrases when they overlap', () => {
    expect(searchNames('white bread dough').matches).toEqual(['Raw yeast dough', 'Plain bread']);
  });

  it('keeps only the dangerous match when a word is unknown', () => {
    expect(searchNames('chicken casserole with onion').matches).toEqual(['Onion']);
  });

  it('keeps a food that is dangerous only for cats when a word is unknown', () => {
    const entries = [
      buildDictionaryEntry({ name: 'Daylily', verdictDog: 'caution', verdictCat: 'dangerous' }),
    ];

    expect(searchNames('daylily buds', entries).matches).toEqual(['Daylily']);
  });

  it('ranks the stricter entry first when two entries share an alias', () => {
    const entries = [
      buildDictionaryEntry({ name: 'Sweet potato', aliases: ['yam'] }),
      buildDictionaryEntry({ name: 'Wild yam', aliases: ['yam'], verdictDog: 'dangerous' }),
    ];

    expect(searchNames('yam', entries).matches).toEqual(['Wild yam', 'Sweet potato']);
  });

  it.each([
    'fresh salmon',
    'frozen chicken',
    'salmon, raw',
    'chicken not cooked',
    'bad eggs',
    'poisonous fish',
    'may apple',
    '40 bananas',
    'chicken 양파',
    'chicken 🧅',
    'constructor',
  ])('has no answer for "%s"', (query) => {
    expect(searchNames(query).matches).toEqual([]);
  });
});

describe('suggestions', () => {
  it.each([
    ['choclate', 'Chocolate'],
    ['raisen', 'Raisin'],
    ['oatmeal rasin', 'Raisin'],
    ['graeps', 'Grape'],
    ['onoin', 'Onion'],
    ['zylitol', 'Xylitol'],
    ['avacado', 'Avocado'],
    ['leak', 'Leek'],
    ['carr', 'Carrot'],
    ['bluberry', 'Blueberry'],
    ['peanutbutter', 'Peanut butter'],
    ['can dogs eat strawb', 'Strawberry'],
    ['chicken and oni', 'Onion'],
    ['rice with soy sause', 'Soy sauce'],
  ])('has no answer for "%s" and suggests %s first', (query, expectedName) => {
    const { matches, suggestions } = searchNames(query);

    expect(matches).toEqual([]);
    expect(suggestions[0]).toBe(expectedName);
  });

  it('treats a query of filler alone as a prefix', () => {
    expect(searchNames('can').suggestions).toContain('Candy');
  });

  it('suggests the dangerous forms of a safe food without repeating the match', () => {
    expect(searchNames('salmon')).toEqual({
      matches: ['Cooked salmon'],
      suggestions: ['Raw fish', 'Smoked fish'],
    });
  });

  it.each([
    'raw lamb',
    'chicken tikka',
    'sweet pea',
    'rosary pea',
    'mango vape',
    'lily',
    'aspirin',
    'battery',
    '',
    ' ?! ',
  ])('finds nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual({ matches: [], suggestions: [] });
  });
});
