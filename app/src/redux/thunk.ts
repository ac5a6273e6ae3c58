import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Engine } from './engine';
import type { RootState } from './state';

/** An async thunk rejects with a FailureError. */
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Engine,
  UnknownAction
>;
