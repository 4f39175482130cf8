import { CHECKLIST_GROUPS, getCustomItemId, MAX_CUSTOM_CHECKLIST_ITEMS } from '@baulkline/domain';

import { Card } from '../../components/Card.js';
import { DeferredContent } from '../../components/DeferredContent.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { ChecklistItem } from './ChecklistItem.js';
import { CustomItemForm } from './CustomItemForm.js';
import { useChecklistActions } from './useChecklistActions.js';
import { usePreparation } from './usePreparation.js';

const [FIRST_GROUP, ...LATER_GROUPS] = Object.keys(CHECKLIST_GROUPS);

function ChecklistGroup({ group, children }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t(`mindset.checklist.groups.${group}`)} />
      <Card isList>{children}</Card>
    </>
  );
}

export function Checklist({ tournamentId }) {
  const { t } = useTranslation();
  const { checkedItems, customItems } = usePreparation(tournamentId);
  const { toggleItem, addItem, removeItem } = useChecklistActions(tournamentId);

  function renderItem(itemId, text, onRemove) {
    return (
      <ChecklistItem
        key={itemId}
        itemId={itemId}
        text={text}
        isChecked={checkedItems.includes(itemId)}
        onToggle={toggleItem}
        onRemove={onRemove}
      />
    );
  }

  function renderGroup(group) {
    return (
      <ChecklistGroup key={group} group={group}>
        {CHECKLIST_GROUPS[group].map((itemId) =>
          renderItem(itemId, t(`mindset.checklist.items.${itemId}`)),
        )}
      </ChecklistGroup>
    );
  }

  return (
    <>
      {renderGroup(FIRST_GROUP)}
      <DeferredContent>
        {LATER_GROUPS.map(renderGroup)}
        <ChecklistGroup group="custom">
          {customItems.map((text) => renderItem(getCustomItemId(text), text, removeItem))}
          {customItems.length < MAX_CUSTOM_CHECKLIST_ITEMS ? (
            <CustomItemForm tournamentId={tournamentId} customItems={customItems} onAdd={addItem} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {t('mindset.checklist.full', { maximum: MAX_CUSTOM_CHECKLIST_ITEMS })}
            </Text>
          )}
        </ChecklistGroup>
      </DeferredContent>
    </>
  );
}
