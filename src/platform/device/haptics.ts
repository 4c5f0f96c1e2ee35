import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../interfaces/device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
