import { setLogLevel } from 'firebase/firestore/lite';
import { setEmulatorVariables } from '../../../dev/server/adminContext';
import { getStack } from '../../../dev/server/stack';

setEmulatorVariables(getStack().ports);

// The SDK warns about each refused request, and many tests expect one.
setLogLevel('silent');
