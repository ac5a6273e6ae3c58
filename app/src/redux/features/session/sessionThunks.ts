import { FailureError } from '../../../services/failure';
import type { AppThunk } from '../../thunk';

type Step = AppThunk<Promise<void>>;

/** Opens the app from what the device holds, then connects. */
export const startSession = (): Step => (_dispatch, _getState, engine) =>
  engine.start();

/** Takes an address as it was typed, if a Kith server answers there. */
export const setServerAddress =
  (text: string): Step =>
  (_dispatch, _getState, engine) =>
    engine.setAddress(text);

export const signIn =
  (proof: { phone: string; code: string }): Step =>
  (_dispatch, _getState, engine) =>
    engine.signIn(proof);

/** Wipes the device, unsent messages included. It works offline too. */
export const signOut = (): Step => (_dispatch, _getState, engine) =>
  engine.signOut();

export const deleteAccount = (): Step => (_dispatch, _getState, engine) =>
  engine.deleteAccount();

/** Resolves once the app could end and lose nothing that the store holds. */
export const saveAll =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { persistence }) =>
    persistence
      .flush()
      .catch(() => Promise.reject(new FailureError('device_storage')));
