import { setEmulatorVariables } from '../../../dev/server/adminContext';
import { getStack } from '../../../dev/server/stack';

setEmulatorVariables(getStack().ports);
