export * from './useData';
export {useDeleteRecord} from './useDeleteRecord';
export {useDevice} from './useDevice';
export {buildDiscardConfirmation, useDiscardGuard} from './useDiscardGuard';
export {useEnqueue} from './useEnqueue';
export {useIsForeground} from './useIsForeground';
export {useIsNarrow} from './useIsNarrow';
export {useIsNfcSupported} from './useIsNfcSupported';
export {useIsOffline} from './useIsOffline';
export {useNow, useToday} from './useNow';
export {usePendingOp} from './usePendingOp';
export {usePeople, usePersonName} from './usePeople';
export {usePreferences} from './usePreferences';
export {useRecordCreation} from './useRecordCreation';
export {useRecordForm} from './useRecordForm';
export {
  useAppDispatch,
  useAppSelector,
  useSession,
  useSessionManager,
} from './useSession';
export {useShareDocument} from './useShareDocument';
export {useSyncCounts} from './useSyncCounts';
