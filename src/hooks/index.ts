export * from './useData';
export {useDevice} from './useDevice';
export {useDiscardGuard} from './useDiscardGuard';
export {type Enqueue, useEnqueue} from './useEnqueue';
export {useIsForeground} from './useIsForeground';
export {useIsNfcSupported} from './useIsNfcSupported';
export {useNow, useToday} from './useNow';
export {usePendingOp} from './usePendingOp';
export {usePersonName} from './usePeople';
export {usePreferences} from './usePreferences';
export {
  useAppDispatch,
  useAppSelector,
  useSession,
  useSessionManager,
} from './useSession';
export {useSyncCounts} from './useSyncCounts';
