import { serverConfigSchema } from '@delta/shared/routes/system.routes';
import { storedValue } from './storedValue';

export const serverConfig = storedValue({
  name: 'server-config',
  scope: 'device',
  schema: serverConfigSchema,
  initial: {
    mapTileUrl: null,
    mapAttribution: null,
    contactEmail: null,
    operatorName: null,
    publicUrl: null,
    sendsMail: false,
    demo: false,
  },
});
