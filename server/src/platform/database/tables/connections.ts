import type { Flag } from './define';

export interface ConnectionTables {
  /** Whom an owner took out of their Circle. Only a choice of theirs brings them back. */
  removed_contacts: {
    owner_id: string;
    user_id: string;
    known_phone: string | null;
  };
  /** The owner asks the user. A declined one stays, so that it is not repeated. */
  connection_requests: {
    owner_id: string;
    user_id: string;
    declined: Flag;
    expires_at: number;
  };
  connect_codes: {
    code: string;
    owner_id: string;
    /** Who used it. */
    user_id: string | null;
    expires_at: number;
  };
  /** A new device that waits to be let in. */
  device_links: {
    id: string;
    code_hash: string;
    device_name: string;
    /** A keyed hash of where it called from. */
    network: string;
    state: 'waiting' | 'claimed' | 'confirmed' | 'declined';
    /** The sign-in that took its code. */
    approver_id: string | null;
    /** The sign-in that came of it. */
    session_id: string | null;
    /** These four pass between the two devices, and mean nothing to the server. */
    commitment: string | null;
    challenge: string | null;
    reveal: string | null;
    box: string | null;
    expires_at: number;
  };
}
