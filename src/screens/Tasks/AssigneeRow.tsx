import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, PersonPickerSheet, SelectRow} from '../../components';
import {usePersonName} from '../../hooks';

interface AssigneeRowProps {
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeRow({assigneeId, onChange}: AssigneeRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        icon={User}
        label={t('tasks.fields.assignee')}
        value={usePersonName(assigneeId)}
        placeholder={t('tasks.unassigned')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          title={t('tasks.fields.assignee')}
          personType="member"
          value={assigneeId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            assigneeId && (
              <Button
                variant="secondary"
                label={t('tasks.unassign')}
                onPress={() => {
                  setIsOpen(false);
                  onChange(null);
                }}
              />
            )
          }
        />
      )}
    </>
  );
}
