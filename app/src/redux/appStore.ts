import { devicePlatform } from '../services/devicePlatform';
import { mediaCache } from '../services/media/mediaCache';
import { inBackground } from '../services/scheduling';
import { watchHolders } from './features/media/watchHolders';
import { createStore } from './store';

export const store = createStore(devicePlatform);

store.dispatch(
  watchHolders(({ holders, paths }) => {
    inBackground(mediaCache.forget(holders));
    for (const path of paths) inBackground(mediaCache.forgetFile({ path }));
  }),
);
