// Hermes has no WebCrypto, and sealed chats use nothing else. Browsers have their own, and never load this.
import { install } from 'react-native-quick-crypto';

install();
