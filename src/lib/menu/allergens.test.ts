import { toggleAllergen, validateDietaryTags } from './allergens';

test.each([
  [null, 'wheat', ['gluten', 'wheat']],
  [['gluten', 'milk', 'wheat'], 'gluten', ['milk']],
  [['gluten', 'wheat'], 'wheat', ['gluten']],
  [['milk'], 'milk', null],
  [[], 'eggs', ['eggs']],
])('toggleAllergen(%j, %p) returns %j', (allergens, allergen, expected) => {
  expect(toggleAllergen(allergens, allergen)).toEqual(expected);
});

test.each([
  ['vegan', ['milk'], 'An item with milk can’t be vegan'],
  ['vegetarian', ['fish'], 'An item with fish can’t be vegetarian'],
  ['gluten-free', ['gluten', 'wheat'], 'An item with gluten can’t be gluten-free'],
  ['contains-nuts', [], expect.stringContaining('peanuts or tree nuts')],
  ['vegetarian', ['eggs', 'milk'], undefined],
  ['contains-nuts', null, undefined],
])('the tag %p with the allergens %j gives the error %p', (tag, allergens, expected) => {
  expect(validateDietaryTags([tag], allergens)).toEqual(expected);
});
