import {
  addListener,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Engine } from './engine';
import type { RootState } from './state';

/** Dispatch it to run an effect after an action. The dispatch answers a function that stops it. */
export const addAppListener = addListener.withTypes<
  RootState,
  ThunkDispatch<RootState, Engine, UnknownAction>
>();
