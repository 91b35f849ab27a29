import type { ReactElement } from 'react';

import { Button, type LabeledAction } from './button';
import { Dialog } from './dialog';
import { ListGroup, ListRow } from './list-row';
import { Text } from './text';

export interface MenuAction extends LabeledAction {
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  actions: readonly MenuAction[];
  cancelLabel: string;
  onClose: () => void;
}

export function ActionMenu({
  isVisible,
  title,
  actions,
  cancelLabel,
  onClose,
}: ActionMenuProps): ReactElement {
  return (
    <Dialog isVisible={isVisible} label={title} placement="bottom" onClose={onClose}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <ListGroup variant="sunken">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
