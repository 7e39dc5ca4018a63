import {createContext, useContext} from 'react';
import {getDateInTimeZone} from '../utils/dates';
import {useWorkspace} from './useData';

export const NowContext = createContext(0);

/** Returns the time in milliseconds, renewed each minute and on a return to the foreground. */
export function useNow(): number {
  return useContext(NowContext);
}

/** Returns today's date as YYYY-MM-DD, in the workspace's time zone. */
export function useToday(): string {
  return getDateInTimeZone(useNow(), useWorkspace().timeZone);
}
