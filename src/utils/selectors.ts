import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/** Like `createSelector`, but returns the previous result when the new one has the same items. */
export const createShallowEqualSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
});
