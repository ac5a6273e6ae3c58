import { freshPhone } from '../server';
import type { World } from '../world';
import { hidden, open, own, unproved } from './kinds';

export function accountsCalls(world: World) {
  const { ana } = world;
  return {
    getSettings: open(),
    requestCode: open({ phone: freshPhone() }),
    verifyCode: open({
      phone: freshPhone(),
      code: '000000',
      deviceName: 'Pad',
    }),
    refresh: open({ refreshToken: `${world.session.id}.0.x` }),
    getMe: own(),
    updateMe: own({ body: { displayName: 'New', avatarId: null } }),
    requestNumberCode: own({ body: { phone: freshPhone() } }),
    changeNumber: unproved({ phone: ana.phone, code: '000000' }),
    exportMe: own(),
    listSessions: own(),
    endSession: hidden(world.session),
    lookUpPeople: own({ body: { ids: [ana.id] } }),
  };
}
