// Votes, pins and saves. Like reactions, they show at once and wait in the outbox.
import { LIMITS, parseMessageId } from '@kith/protocol';
import { FailureError } from '../../../services/failure';
import { selectPins } from '../messages/pins';
import { enqueueChange, type Queueing } from './outboxThunks';

export const queueVote = (messageId: string, options: number[]): Queueing =>
  enqueueChange({ kind: 'vote', messageId, options });

export const queueClosing = (messageId: string): Queueing =>
  enqueueChange({ kind: 'close', messageId });

export const queuePin =
  (messageId: string, pinned: boolean): Queueing =>
  async (dispatch, getState) => {
    const pins = selectPins(getState(), parseMessageId(messageId).chatId);
    if (pinned && pins.length >= LIMITS.pins) {
      throw new FailureError('too_many_pins');
    }
    return dispatch(enqueueChange({ kind: 'pin', messageId, pinned }));
  };

export const queueSave = (messageId: string, saved: boolean): Queueing =>
  enqueueChange({ kind: 'save', messageId, saved });
