import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateRow, PersonPickerSheet, RowCard, SelectRow} from '../../components';
import {usePersonName} from '../../hooks';
import type {PickupTerms} from './useKitTransfer';

export function PickupTermsCard({
  terms,
  onChange,
}: {
  terms: PickupTerms;
  onChange: (terms: PickupTerms) => void;
}) {
  const {t} = useTranslation();
  const assigneeName = usePersonName(terms.assigneeId);
  const [isChoosingAssignee, setIsChoosingAssignee] = useState(false);
  return (
    <>
      <RowCard>
        <SelectRow
          icon={User}
          label={t('kits.pickUp.assignee')}
          value={assigneeName}
          onPress={() => setIsChoosingAssignee(true)}
        />
        <DateRow
          mode="datetime"
          label={t('kits.pickUp.due')}
          value={terms.dueAt}
          onChange={dueAt => onChange({...terms, dueAt})}
          onClear={() => onChange({...terms, dueAt: null})}
        />
      </RowCard>
      {isChoosingAssignee && (
        <PersonPickerSheet
          title={t('kits.pickUp.assignee')}
          value={terms.assigneeId}
          onSelect={assigneeId => onChange({...terms, assigneeId})}
          onClose={() => setIsChoosingAssignee(false)}
        />
      )}
    </>
  );
}
