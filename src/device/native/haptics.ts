import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../system';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
