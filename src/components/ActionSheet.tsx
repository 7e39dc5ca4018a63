import {ScrollView} from 'react-native';
import {Rows} from './Card';
import type {Icon} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import {DISMISSAL_DELAY_MS, Sheet} from './Sheet';

interface SheetAction {
  icon: Icon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** False entries are left out. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu of actions. The chosen one runs after the sheet has closed. */
export function ActionSheet({title, actions, onClose}: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <Rows>
          {actions.map(
            action =>
              action && (
                <ListRow
                  key={action.label}
                  title={action.label}
                  subtitle={action.description}
                  leading={
                    <IconTile
                      icon={action.icon}
                      size={40}
                      tone={action.isDestructive ? 'danger' : undefined}
                    />
                  }
                  onPress={() => {
                    onClose();
                    setTimeout(action.onPress, DISMISSAL_DELAY_MS);
                  }}
                />
              ),
          )}
        </Rows>
      </ScrollView>
    </Sheet>
  );
}
