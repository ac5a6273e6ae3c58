import { devicePlatform } from '../services/devicePlatform';
import { createStore } from './store';

export const store = createStore(devicePlatform);
