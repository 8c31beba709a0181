// Many desktop browsers have no share sheet.
import { copyText } from './clipboard';
import type * as Phone from './share-text';

export const sharing: typeof Phone.sharing = { label: 'Copy the invite', done: 'Invite copied', send: copyText };
