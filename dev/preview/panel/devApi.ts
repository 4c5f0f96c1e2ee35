import { createDevApiClient } from '../../devApiClient';
import { getPorts } from '../../ports';

export const devApi = createDevApiClient(getPorts(import.meta.env.VITE_PORT_OFFSET));
