import Trash2 from 'lucide-react-native/icons/trash-2';
import { useReducer } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { spacing } from '../../../theme/tokens.js';
import { describeBall } from '../describeDrill.js';
import { TableModal } from '../TableModal.js';

import { BallPalette } from './BallPalette.js';
import { BallTools } from './BallTools.js';
import { DraggableTable } from './DraggableTable.js';
import { createEditorState, reduceEditorState } from './reduceEditorState.js';

function describeState(t, { balls, selectedIndex }) {
  if (selectedIndex !== null) {
    return describeBall(t, balls[selectedIndex]);
  }
  return t(balls.length === 0 ? 'drills.editor.hint' : 'drills.editor.selectHint');
}

function SideBar({ children }) {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      style={styles.sideBar}
      contentContainerStyle={styles.sideBarContent}
    >
      {children}
    </ScrollView>
  );
}

/** Places balls on a full-screen table. Every way of closing it passes the balls to `onClose`. */
export function BallEditor({ initialBalls, onClose }) {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(reduceEditorState, initialBalls, createEditorState);
  const { balls, selectedIndex } = state;
  const closeEditor = () => onClose(balls);

  function runButtonAction(action) {
    playHaptic('selection');
    dispatch(action);
    AccessibilityInfo.announceForAccessibility(describeState(t, reduceEditorState(state, action)));
  }

  const clearButton = (
    <IconButton
      icon={Trash2}
      label={t('drills.editor.clear')}
      isDisabled={balls.length === 0}
      onPress={() => runButtonAction({ type: 'clear' })}
    />
  );
  return (
    <TableModal
      title={t('drills.editor.title')}
      headerTrailing={clearButton}
      footer={<Button label={t('common.done')} onPress={closeEditor} />}
      onClose={closeEditor}
    >
      <Row gap="xs" align="stretch" isFlexible style={styles.workspace}>
        <SideBar>
          <BallPalette
            balls={balls}
            selectedColor={balls[selectedIndex]?.color}
            onPick={(color) => runButtonAction({ type: 'pickColor', color })}
          />
        </SideBar>
        <DraggableTable balls={balls} selectedIndex={selectedIndex} dispatch={dispatch} />
        <SideBar>
          <BallTools state={state} onAction={runButtonAction} />
        </SideBar>
      </Row>
      <Text variant="caption" color="textSecondary" isCentered style={styles.status}>
        {describeState(t, state)}
      </Text>
    </TableModal>
  );
}

const styles = StyleSheet.create({
  workspace: { paddingHorizontal: spacing.sm },
  sideBar: { flexGrow: 0 },
  sideBarContent: { flexGrow: 1, justifyContent: 'space-evenly' },
  // Room for two lines, so that the table does not resize as the text changes.
  status: {
    flexShrink: 0,
    minHeight: 44,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
