import foldVectors from '../../test/vectors/fold-text.json';
import termVectors from '../../test/vectors/search-terms.json';
import {foldText, splitSearchTerms} from './text';

test.each(foldVectors)('foldText folds $input', ({input, expected}) => {
  expect(foldText(input)).toBe(expected);
});

test.each(termVectors)(
  'splitSearchTerms splits $input',
  ({input, expected}) => {
    expect(splitSearchTerms(input)).toEqual(expected);
  },
);
