import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  joinDetails,
  showErrorToast,
  Text,
} from '../../components';
import {useSession} from '../../hooks';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {formatDateTime} from '../../utils/dates';
import {FailedOperationView} from './FailedOperationView';
import {getOperationTitle} from './operationText';
import {RejectedLineView} from './RejectedLineView';

const MAX_LINE_COUNT = 10;

function getDetails(
  t: TFunction,
  {createdAt, status, rejection}: PendingOp,
): string {
  const isPartlyCommitted = !!rejection && status !== 'rejected';
  return joinDetails([
    formatDateTime(createdAt),
    isPartlyCommitted && t('sync.restWentThrough'),
  ]);
}

export function AttentionCard({operation}: {operation: PendingOp}) {
  const {t} = useTranslation();
  const {queue} = useSession().engine;
  const lines = operation.rejection?.lines;
  return (
    <Card>
      <View>
        <Text variant="row">{getOperationTitle(t, operation)}</Text>
        <Text variant="caption" isMuted>
          {getDetails(t, operation)}
        </Text>
      </View>
      {lines ? (
        lines
          .slice(0, MAX_LINE_COUNT)
          .map(line => (
            <RejectedLineView
              key={line.itemId}
              operation={operation}
              line={line}
            />
          ))
      ) : (
        <FailedOperationView operation={operation} />
      )}
      {lines && lines.length > 2 && (
        <Button
          isCompact
          variant="plain"
          label={t('sync.dismissAll', {count: lines.length})}
          onPress={() =>
            queue.discardOperation(operation.id).catch(showErrorToast)
          }
        />
      )}
    </Card>
  );
}
