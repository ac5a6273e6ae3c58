import { createSelectorCreator, weakMapMemoize } from '@reduxjs/toolkit';

const sameItems = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Like createSelector, but a list with the same items stays the same list. */
export const createListSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  memoizeOptions: { resultEqualityCheck: sameItems },
});
